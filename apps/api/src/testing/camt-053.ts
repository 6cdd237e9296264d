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
  reference?: string;
  /** The payments inside a batch entry. */
  parts?: Line[];
}

export const OPERATOR_IBAN = 'GB29NWBK60161331926819';

const tag = (path: string, content?: string | null) =>
  content
    ? path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content)
    : '';

const figure = ({ amount, currency = 'GBP' }: Line) => `<Amt Ccy="${currency}">${amount}</Amt>`;

function details(line: Line, version: string) {
  const { iban, sortCode, accountNumber } = line.paidTo ?? {};
  const payer = tag(version === '02' ? 'Dbtr/Nm' : 'Dbtr/Pty/Nm', htmlEscape(line.payer ?? ''));
  const account = sortCode ? tag('Othr/Id', sortCode + accountNumber) : tag('IBAN', iban);
  return tag(
    'TxDtls',
    tag('Refs/EndToEndId', line.endToEndId ?? 'NOTPROVIDED') +
      (version === '02' ? tag('AmtDtls/TxAmt', figure(line)) : figure(line)) +
      tag('RltdPties', payer + tag('CdtrAcct/Id', account)) +
      tag('RmtInf/Ustrd', htmlEscape(line.reference ?? '')) +
      tag('RtrInf/Rsn/Cd', line.returnReason),
  );
}

const entry = (line: Line, version: string) =>
  tag(
    'Ntry',
    figure(line) +
      tag('CdtDbtInd', line.mark ?? 'CRDT') +
      tag(version === '02' ? 'Sts' : 'Sts/Cd', line.status ?? 'BOOK') +
      tag('BookgDt/Dt', line.bookedOn ?? '2027-01-06') +
      tag('AcctSvcrRef', line.bankReference) +
      '<BkTxCd/>' +
      tag('NtryDtls', (line.parts ?? [line]).map(part => details(part, version)).join('')),
  );

/** A bank's statement for tests. Its first entry is on line 4. */
export function camt053(lines: Line[], { version = '08', iban = OPERATOR_IBAN } = {}) {
  const created = tag('CreDtTm', '2027-01-07T06:00:00Z');
  const balance = `${tag('Tp/CdOrPrtry/Cd', 'CLBD')}${figure({ amount: '0' })}${tag('CdtDbtInd', 'CRDT')}${tag('Dt/Dt', '2027-01-06')}`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.${version}"><BkToCstmrStmt>
${tag('GrpHdr', tag('MsgId', 'M1') + created)}<Stmt><Id>S1</Id>${created}${tag('Acct/Id/IBAN', iban)}${tag('Bal', balance)}
${lines.map(line => entry(line, version)).join('\n')}
</Stmt></BkToCstmrStmt></Document>`;
}
