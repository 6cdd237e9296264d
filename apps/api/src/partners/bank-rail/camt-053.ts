import { createHash } from 'node:crypto';
import { normaliseBankDetails, type BankDetails } from '@florin/banking';
import { isFiat, parseAmount, sum, type FiatAsset } from '@florin/money';
import { DateTime } from 'luxon';
import { MalformedFile } from '#lib/import-file';
import { findAll, readXmlRecords, textAt, type XmlElement } from './xml-records';

/** One booked movement on one of the operator's accounts. */
export interface BankEntry {
  /** The same in every statement that shows this movement. */
  key: string;
  direction: 'credit' | 'debit';
  amount: bigint;
  currency: FiatAsset;
  bookedOn: string;
  endToEndId?: string;
  /** Set when the movement takes an earlier one back: an ISO 20022 return code. */
  returnReason?: string;
  paidTo?: BankDetails;
  counterparty: string;
  reference: string;
}

const NAMESPACE = /^urn:iso:std:iso:20022:tech:xsd:camt\.053\.001\.0[28]$/;
const STATEMENT = 'Document/BkToCstmrStmt/Stmt';
const NO_REFERENCE = /^(NOTPROVIDED|NONREF)$/i;

function refuse({ line }: XmlElement, why: string): never {
  throw new MalformedFile(`Line ${line}: ${why}`);
}

/** The booked entries of a bank-to-customer statement, version 02 or 08, in the bank's order. */
export async function readCamt053(
  source: AsyncIterable<Uint8Array>,
  isOurs: (account: string) => boolean,
): Promise<BankEntry[]> {
  const entries: BankEntry[] = [];
  const lookAlikes = new Map<string, number>();
  let account: string | undefined;
  let statements = 0;

  await readXmlRecords(source, NAMESPACE, {
    [`${STATEMENT}/Id`]() {
      account = undefined;
      statements += 1;
      lookAlikes.clear();
    },
    [`${STATEMENT}/Acct`](element) {
      account = textAt(element, 'Id/IBAN', 'Id/Othr/Id') ?? '';
      if (!isOurs(account)) refuse(element, `account "${account}" is not one of the operator's.`);
    },
    [`${STATEMENT}/Ntry`](element) {
      if (account === undefined) refuse(element, 'this entry comes before its account.');
      const bankReference = referenceAt(element, 'AcctSvcrRef');
      for (const [index, { ownReference, ...entry }] of readEntry(element).entries()) {
        // Without the bank's reference, two equal payments on one day differ only by their order.
        const known = bankReference ? `${bankReference} ${index}` : ownReference;
        const { currency, bookedOn, direction, amount, endToEndId, paidTo } = entry;
        const detail = known ?? [endToEndId, paidTo, entry.counterparty, entry.reference];
        const likeness = digest([currency, bookedOn, direction, String(amount), detail]);
        const place = known ? 0 : (lookAlikes.get(likeness) ?? 0);
        if (!known) lookAlikes.set(likeness, place + 1);
        entries.push({ ...entry, key: `${likeness}-${place}` });
      }
    },
  });
  if (statements === 0) throw new MalformedFile('Line 1: the file holds no statement.');
  return entries;
}

const digest = (parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

function referenceAt(element: XmlElement | undefined, path: string) {
  const text = textAt(element, path);
  return text && !NO_REFERENCE.test(text) ? text.slice(0, 35) : undefined;
}

function readEntry(entry: XmlElement) {
  const status = textAt(entry, 'Sts/Cd', 'Sts/Prtry', 'Sts') ?? refuse(entry, 'no status (Sts).');
  if (status !== 'BOOK') return [];
  const { amount, currency } = readAmount(findAll(entry, 'Amt')[0] ?? refuse(entry, 'no Amt.'));
  const mark = textAt(entry, 'CdtDbtInd');
  if (mark !== 'CRDT' && mark !== 'DBIT') refuse(entry, 'CdtDbtInd must be CRDT or DBIT.');
  const bookedOn = textAt(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm')?.slice(
    0,
    10,
  );
  if (!bookedOn || !/^[12]\d{3}-\d\d-\d\d$/.test(bookedOn) || !DateTime.fromISO(bookedOn).isValid) {
    refuse(entry, 'a booked entry needs a booking date such as 2027-01-31.');
  }
  const direction = mark === 'CRDT' ? ('credit' as const) : ('debit' as const);
  const isReversal =
    /^(true|1)$/.test(textAt(entry, 'RvslInd') ?? '') ||
    textAt(entry, 'BkTxCd/Domn/Fmly/SubFmlyCd') === 'RRTN';
  const payer = direction === 'credit' ? 'RltdPties/Dbtr' : 'RltdPties/Cdtr';

  return split(entry, amount, currency)
    .filter(part => part.amount > 0n)
    .map(({ details, amount }) => {
      const isReturn = isReversal || findAll(details, 'RtrInf').length > 0;
      const lines = findAll(details, 'RmtInf/Ustrd').map(({ text }) => text);
      const reference =
        lines.join(' ') ||
        (textAt(details, 'RmtInf/Strd/CdtrRefInf/Ref') ?? textAt(entry, 'AddtlNtryInf'));
      return {
        ownReference: referenceAt(details, 'Refs/AcctSvcrRef'),
        direction,
        amount,
        currency,
        bookedOn,
        endToEndId: referenceAt(details, 'Refs/EndToEndId'),
        returnReason: isReturn ? (textAt(details, 'RtrInf/Rsn/Cd') ?? 'MS03') : undefined,
        paidTo: readCreditorAccount(details),
        counterparty: shown(textAt(details, `${payer}/Pty/Nm`, `${payer}/Nm`)),
        reference: shown(reference),
      };
    });
}

const shown = (text = '') => [...text.slice(0, 1000).replace(/\s+/g, ' ')].slice(0, 140).join('');

/** A batch is split only if its parts add up. Otherwise it stays whole, and so matches nobody. */
function split(entry: XmlElement, total: bigint, currency: FiatAsset) {
  const transactions = findAll(entry, 'NtryDtls/TxDtls');
  if (transactions.length <= 1) return [{ details: transactions[0], amount: total }];
  const parts = transactions.flatMap(details => {
    const figure = ['Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/InstdAmt/Amt']
      .flatMap(path => findAll(details, path))
      .find(element => element.currency === currency);
    return figure ? [{ details, amount: readAmount(figure).amount }] : [];
  });
  const addsUp = parts.length === transactions.length && sum(parts.map(at => at.amount)) === total;
  return addsUp ? parts : [{ details: undefined, amount: total }];
}

function readAmount(element: XmlElement) {
  const { currency = '', text } = element;
  if (!isFiat(currency)) refuse(element, `Florin holds no currency "${currency}".`);
  // The schema allows a plus sign, a bare point and up to five decimals.
  const [, whole, fraction = ''] = /^\+?(\d{0,18})(?:\.(\d{0,2})0{0,3})?$/.exec(text) ?? [];
  const parsed = parseAmount(`${whole || 0}.${fraction || 0}`, currency);
  if (whole === undefined || !/\d/.test(text) || (parsed.isErr() && /[1-9]/.test(text))) {
    refuse(element, `"${text.slice(0, 40)}" is not an amount of ${currency}.`);
  }
  return { amount: parsed.unwrapOr(0n), currency };
}

function readCreditorAccount(details?: XmlElement): BankDetails | undefined {
  const iban = textAt(details, 'RltdPties/CdtrAcct/Id/IBAN');
  if (iban) return normaliseBankDetails({ iban }).unwrapOr(undefined);
  const number = textAt(details, 'RltdPties/CdtrAcct/Id/Othr/Id') ?? '';
  const agent = textAt(details, 'RltdAgts/CdtrAgt/FinInstnId/ClrSysMmbId/MmbId');
  const sortCode = number.slice(0, -8) || agent;
  return normaliseBankDetails({ sortCode, accountNumber: number.slice(-8) }).unwrapOr(undefined);
}
