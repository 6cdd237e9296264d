import { normaliseBankDetails, type BankDetails } from '@florin/banking';
import type { ToFields } from '@florin/contract';
import { isFiat, parseAmount, sum, type FiatAsset } from '@florin/money';
import { DateTime } from 'luxon';
import { findAll, refuseAt, textAt, type XmlElement } from './xml-records';

/** One booked movement of money on a statement. */
export interface StatementEntry {
  direction: 'credit' | 'debit';
  amount: bigint;
  currency: FiatAsset;
  bookedOn: string;
  /** The bank's `AcctSvcrRef`, which several entries may share. */
  bankReference?: string;
  /** The `AcctSvcrRef` of the transaction inside the entry, if it is not the entry's own. */
  transactionReference?: string;
  /** `NtryRef`, which some banks number afresh in each statement. */
  lineReference?: string;
  endToEndId?: string;
  /** The ISO 20022 return code, if this movement returns or reverses an earlier one. */
  returnReason?: string;
  paidTo?: BankDetails;
  /** Who paid a credit, or was paid a debit. */
  counterparty: string;
  counterpartyAccount?: ToFields;
  /** What to show as its reference. */
  reference: string;
  /** The remittance information that the payer wrote. */
  remittance?: string;
  /** All the text that may contain a customer's personal reference. */
  narrative: string;
}

const NO_REFERENCE = /^(NOTPROVIDED|NONREF)$/i;
const MAX_TEXT = 1000;

const oneLine = (text = '') =>
  [...text.slice(0, MAX_TEXT).replace(/\s+/g, ' ')].slice(0, 140).join('');

const joinTexts = (element: XmlElement | undefined, ...paths: string[]) =>
  paths
    .flatMap(path => findAll(element, path))
    .map(({ text }) => text)
    .join(' ')
    .slice(0, MAX_TEXT);

function referenceAt(element: XmlElement | undefined, path: string) {
  const text = textAt(element, path);
  return text && !NO_REFERENCE.test(text) ? text.slice(0, 35) : undefined;
}

/** The movements in one `Ntry`: none if it is pending, and several if it is a batch. */
export function readEntry(entry: XmlElement): StatementEntry[] {
  const status = textAt(entry, 'Sts/Cd', 'Sts/Prtry', 'Sts') ?? refuseAt(entry, 'no status (Sts).');
  if (status !== 'BOOK') return [];
  const { amount, currency, direction } = readMovement(entry);
  const bookedOn = readDay(entry, 'a booked entry needs a booking date', 'BookgDt', 'ValDt');
  const isReversal =
    /^(true|1)$/.test(textAt(entry, 'RvslInd') ?? '') ||
    textAt(entry, 'BkTxCd/Domn/Fmly/SubFmlyCd') === 'RRTN';
  const party = direction === 'credit' ? 'Dbtr' : 'Cdtr';
  const entryReference = referenceAt(entry, 'AcctSvcrRef');
  const lineReference = referenceAt(entry, 'NtryRef');
  const note = textAt(entry, 'AddtlNtryInf');
  // A batch's note is not searched for references, because one reference in it would credit the
  // whole batch to one customer.
  const isBatch =
    findAll(entry, 'NtryDtls/TxDtls').length > 1 ||
    Number(textAt(entry, 'NtryDtls/Btch/NbOfTxs')) > 1;

  return splitBatch(entry, amount, currency)
    .filter(part => part.amount > 0n)
    .map(({ details, amount }, index) => {
      const isReturn = isReversal || findAll(details, 'RtrInf').length > 0;
      const transactionReference = referenceAt(details, 'Refs/AcctSvcrRef');
      const endToEndId = referenceAt(details, 'Refs/EndToEndId');
      const remittance =
        joinTexts(details, 'RmtInf/Ustrd') || textAt(details, 'RmtInf/Strd/CdtrRefInf/Ref');
      const narrative = [
        joinTexts(details, 'RmtInf/Ustrd', 'RmtInf/Strd/CdtrRefInf/Ref', 'RmtInf/Strd/AddtlRmtInf'),
        joinTexts(details, 'AddtlTxInf'),
        endToEndId,
        !isBatch && note?.slice(0, MAX_TEXT),
      ];
      return {
        direction,
        amount,
        currency,
        bookedOn,
        bankReference: entryReference ? `${entryReference} ${index}` : transactionReference,
        transactionReference:
          transactionReference === entryReference ? undefined : transactionReference,
        lineReference,
        endToEndId,
        returnReason: isReturn ? oneLine(textAt(details, 'RtrInf/Rsn/Cd') ?? 'MS03') : undefined,
        paidTo: readAccount(details, 'Cdtr'),
        counterparty: oneLine(
          textAt(details, `RltdPties/${party}/Pty/Nm`, `RltdPties/${party}/Nm`),
        ),
        counterpartyAccount: readAccount(details, party) ?? copyAccount(details, party),
        reference: oneLine(remittance ?? note),
        remittance: oneLine(remittance),
        narrative: narrative.filter(Boolean).join('\n'),
      };
    });
}

/** Reads the amount of an entry or a balance, and whether it is a credit or a debit. */
export function readMovement(element: XmlElement) {
  const money = readAmount(findAll(element, 'Amt')[0] ?? refuseAt(element, 'no Amt.'));
  const mark = textAt(element, 'CdtDbtInd');
  if (mark !== 'CRDT' && mark !== 'DBIT') refuseAt(element, 'CdtDbtInd must be CRDT or DBIT.');
  return { ...money, direction: mark === 'CRDT' ? ('credit' as const) : ('debit' as const) };
}

/** The day at the first of the paths, whether it is given as a date or a time. */
export function readDay(element: XmlElement, need: string, ...paths: string[]) {
  const day = textAt(element, ...paths.flatMap(at => [`${at}/Dt`, `${at}/DtTm`]))?.slice(0, 10);
  if (!day || !/^[12]\d{3}-\d\d-\d\d$/.test(day) || !DateTime.fromISO(day).isValid)
    refuseAt(element, `${need} such as 2027-01-31.`);
  return day;
}

/**
 * Splits a batch entry into its transactions if their amounts add up to its total. Otherwise the
 * entry stays whole and without details, so it goes to a reviewer.
 */
function splitBatch(entry: XmlElement, total: bigint, currency: FiatAsset) {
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
  if (!isFiat(currency)) refuseAt(element, `Florin holds no currency "${currency.slice(0, 40)}".`);
  // The schema allows a plus sign, a bare point and up to five decimals.
  const [, whole, fraction = ''] = /^\+?(\d{0,18})(?:\.(\d{0,2})0{0,3})?$/.exec(text) ?? [];
  const parsed = parseAmount(`${whole || 0}.${fraction || 0}`, currency);
  if (whole === undefined || !/\d/.test(text) || (parsed.isErr() && /[1-9]/.test(text))) {
    refuseAt(element, `"${text.slice(0, 40)}" is not an amount of ${currency}.`);
  }
  return { amount: parsed.unwrapOr(0n), currency };
}

type Party = 'Dbtr' | 'Cdtr';

function readAccount(details: XmlElement | undefined, party: Party): BankDetails | undefined {
  const iban = textAt(details, `RltdPties/${party}Acct/Id/IBAN`);
  if (iban) return normaliseBankDetails({ iban }).unwrapOr(undefined);
  const number = textAt(details, `RltdPties/${party}Acct/Id/Othr/Id`);
  if (!number) return undefined;
  const agent = textAt(details, `RltdAgts/${party}Agt/FinInstnId/ClrSysMmbId/MmbId`);
  const sortCode = number.slice(0, -8) || agent;
  return normaliseBankDetails({ sortCode, accountNumber: number.slice(-8) }).unwrapOr(undefined);
}

/**
 * Keeps an account as the bank wrote it, for one that fails Florin's checks (a foreign one, say).
 */
function copyAccount(details: XmlElement | undefined, party: Party): ToFields | undefined {
  const iban = referenceAt(details, `RltdPties/${party}Acct/Id/IBAN`);
  if (iban) return { iban };
  const accountNumber = referenceAt(details, `RltdPties/${party}Acct/Id/Othr/Id`);
  const sortCode = referenceAt(details, `RltdAgts/${party}Agt/FinInstnId/Othr/Id`);
  return accountNumber ? { sortCode, accountNumber } : undefined;
}
