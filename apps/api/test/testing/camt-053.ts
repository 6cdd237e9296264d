import { htmlEscape } from 'escape-goat';

export interface Line {
  amount: string;
  currency?: string;
  mark?: 'CRDT' | 'DBIT';
  status?: string;
  bookedOn?: string;
  bankReference?: string;
  endToEndId?: string;
  returnReason?: string;
  paidTo?: { iban?: string | null; sortCode?: string | null; accountNumber?: string | null };
  payer?: string;
  payerIban?: string;
  lineReference?: string;
  reference?: string;
  /** The payments inside a batch entry. */
  parts?: Line[];
}

export const OPERATOR_IBAN = 'GB29NWBK60161331926819';

export const tag = (path: string, content?: string | null) =>
  content
    ? path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content)
    : '';

const figure = ({ amount, currency = 'GBP' }: Line) => `<Amt Ccy="${currency}">${amount}</Amt>`;

function details(line: Line, version: string) {
  const { iban, sortCode, accountNumber } = line.paidTo ?? {};
  const payer = tag(version < '07' ? 'Dbtr/Nm' : 'Dbtr/Pty/Nm', htmlEscape(line.payer ?? ''));
  const account = sortCode ? tag('Othr/Id', sortCode + accountNumber) : tag('IBAN', iban);
  return tag(
    'TxDtls',
    tag('Refs/EndToEndId', line.endToEndId ?? 'NOTPROVIDED') +
      (version === '02' ? tag('AmtDtls/TxAmt', figure(line)) : figure(line)) +
      tag(
        'RltdPties',
        payer + tag('DbtrAcct/Id/IBAN', line.payerIban) + tag('CdtrAcct/Id', account),
      ) +
      tag('RmtInf/Ustrd', htmlEscape(line.reference ?? '')) +
      tag('RtrInf/Rsn/Cd', line.returnReason),
  );
}

const entry = (line: Line, version: string) =>
  tag(
    'Ntry',
    tag('NtryRef', line.lineReference) +
      figure(line) +
      tag('CdtDbtInd', line.mark ?? 'CRDT') +
      tag(version < '07' ? 'Sts' : 'Sts/Cd', line.status ?? 'BOOK') +
      tag('BookgDt/Dt', line.bookedOn ?? '2027-01-06') +
      tag('AcctSvcrRef', line.bankReference) +
      '<BkTxCd/>' +
      tag('NtryDtls', (line.parts ?? [line]).map(part => details(part, version)).join('')),
  );

interface Header {
  /** Or an account number. */
  iban?: string;
  opening?: string;
  closing?: string;
  from?: string;
  day?: string;
  sequence?: string;
}

const CREATED = tag('CreDtTm', '2027-01-07T06:00:00Z');

function statement(lines: Line[], header: Header, version: string) {
  const { iban = OPERATOR_IBAN, opening, closing = '0', day = '2027-01-06', from = day } = header;
  const currency = iban.startsWith('IE') ? 'EUR' : 'GBP';
  const balance = (type: string, amount: string, date: string) =>
    tag(
      'Bal',
      tag('Tp/CdOrPrtry/Cd', type) +
        figure({ amount: amount.replace('-', ''), currency }) +
        tag('CdtDbtInd', amount.startsWith('-') ? 'DBIT' : 'CRDT') +
        tag('Dt/Dt', date),
    );
  const account = tag(/^\d/.test(iban) ? 'Acct/Id/Othr/Id' : 'Acct/Id/IBAN', iban);
  const balances = (opening ? balance('OPBD', opening, from) : '') + balance('CLBD', closing, day);
  return `<Stmt><Id>S1</Id>${tag('ElctrncSeqNb', header.sequence)}${CREATED}${account}${balances}
${lines.map(line => entry(line, version)).join('\n')}
</Stmt>`;
}

/** A bank's file of several statements, for tests. */
export const camt053File = (statements: [Line[], Header][], version = '08') =>
  `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.${version}"><BkToCstmrStmt>
${tag('GrpHdr', tag('MsgId', 'M1') + CREATED)}${statements.map(([lines, header]) => statement(lines, header, version)).join('')}</BkToCstmrStmt></Document>`;

/** A bank's statement for tests. Its first entry is on line 4. */
export const camt053 = (lines: Line[], options: Header & { version?: string } = {}) =>
  camt053File([[lines, options]], options.version);
