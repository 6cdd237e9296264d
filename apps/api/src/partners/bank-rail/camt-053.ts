import { isFiat, type FiatAsset } from '@florin/money';
import { PackedList } from '#lib/imports/packed-list';
import { readDay, readEntry, readMovement, type StatementEntry } from './camt-entry';
import { findAll, refuseAt, textAt, type XmlElement, type XmlReaders } from './xml-records';

/** An account of the operator's, or with `userId` a customer's. */
export interface HeldAccount {
  id: string;
  userId?: string;
}

/** Takes an IBAN, a sort code and account number run together, or an account number alone. */
export type FindAccount = (written: string) => Promise<HeldAccount | undefined>;

interface Balance {
  /** Negative when overdrawn. */
  amount: bigint;
  day: string;
}

export interface Statement {
  /** The bank's id for the statement. */
  name: string;
  sequence?: bigint;
  account: HeldAccount;
  currency?: FiatAsset;
  opening?: Balance;
  closing?: Balance;
  /** Its booked credits less its booked debits. */
  net: bigint;
}

export interface StatementFile {
  statements: Statement[];
  /** In the bank's order, each with its statement's index. */
  entries: PackedList<StatementEntry & { statement: number }>;
  /** Accounts that are not ours, or are in a currency that Florin lacks. */
  skippedAccounts: string[];
}

const STATEMENT = 'Document/BkToCstmrStmt/Stmt';
const MAX_STATEMENTS = 50_000;
/** Booking keeps a few hundred bytes for each entry, to tell equal ones apart. */
const MAX_ENTRIES = 250_000;

/**
 * The booked balance types: opening, previously closed, interim and closing. Other types include
 * pending money, so they are ignored.
 */
const BOOKED_BALANCES = ['OPBD', 'PRCD', 'ITBD', 'CLBD'];

const toSignedAmount = ({ direction, amount }: Pick<StatementEntry, 'direction' | 'amount'>) =>
  direction === 'credit' ? amount : -amount;

/**
 * Copies the text. V8 keeps a slice as a pointer into its parent string, which would hold that
 * whole chunk of the file in memory.
 */
const copyText = (text: string) => structuredClone(text.slice(0, 35));

function readAccountName(account: XmlElement) {
  const written = textAt(account, 'Id/IBAN', 'Id/Othr/Id')?.replace(/[\s-]/g, '') ?? '';
  const sortCode = textAt(account, 'Svcr/FinInstnId/ClrSysMmbId/MmbId') ?? '';
  const isUkAccount = /^\d{8}$/.test(written) && /^\d{6}$/.test(sortCode);
  return copyText(isUkAccount ? sortCode + written : written.toUpperCase());
}

/** Collects the statements in a camt.053 file whose accounts `findAccount` knows. */
export function statementReader(findAccount: FindAccount) {
  const statements: Statement[] = [];
  const entries: StatementFile['entries'] = new PackedList();
  const skipped = new Set<string>();
  let count = 0;
  let header: Pick<Statement, 'name' | 'sequence'> = { name: '' };
  let accountName: string | undefined;
  let current: Statement | undefined;

  function setCurrency(statement: Statement, currency: string) {
    if (isFiat(currency)) return void (statement.currency = currency);
    skipped.add(`${accountName} (${copyText(currency)})`);
    current = undefined;
  }

  const readers: XmlReaders = {
    [`${STATEMENT}/Id`]({ text }) {
      header = { name: copyText(text) };
      accountName = current = undefined;
    },
    [`${STATEMENT}/ElctrncSeqNb`]({ text }) {
      if (/^\d{1,18}$/.test(text)) header.sequence = BigInt(text);
    },
    async [`${STATEMENT}/Acct`](element) {
      count += 1;
      if (count > MAX_STATEMENTS) refuseAt(element, 'a file can hold up to 50,000 statements.');
      accountName = readAccountName(element);
      const account = await findAccount(accountName);
      current = account && { ...header, account, net: 0n };
      if (!current) return void skipped.add(accountName);
      statements.push(current);
      const currency = textAt(element, 'Ccy');
      if (currency) setCurrency(current, currency);
    },
    [`${STATEMENT}/Bal`](element) {
      const type = textAt(element, 'Tp/CdOrPrtry/Cd') ?? '';
      const currency = findAll(element, 'Amt')[0]?.currency;
      if (!currency || !BOOKED_BALANCES.includes(type)) return;
      if (current && !current.currency) setCurrency(current, currency);
      if (current?.currency !== currency) return;
      const day = readDay(element, 'a balance needs a date', 'Dt');
      const balance = { amount: toSignedAmount(readMovement(element)), day };
      // A long statement comes in pages, where an interim balance closes one page and opens the
      // next.
      if (type === 'OPBD') current.opening = balance;
      else if (type === 'CLBD') current.closing = balance;
      else if (type === 'ITBD' && current.opening) current.closing ??= balance;
      else if (type === 'PRCD' || !current.closing) current.opening ??= balance;
    },
    [`${STATEMENT}/Ntry`](element) {
      if (accountName === undefined) refuseAt(element, 'this entry comes before its account.');
      if (!current) return;
      for (const entry of readEntry(element)) {
        if (entry.currency === current.currency) current.net += toSignedAmount(entry);
        entries.push({ ...entry, statement: statements.length - 1 });
      }
      if (entries.length > MAX_ENTRIES) refuseAt(element, 'a file can hold up to 250,000 entries.');
    },
  };

  const finish = (): StatementFile | undefined =>
    count > 0 ? { statements, entries, skippedAccounts: [...skipped] } : undefined;

  return { readers, finish };
}
