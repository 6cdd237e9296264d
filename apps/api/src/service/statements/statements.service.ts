import { OUTCOME_NAMES, type StatementQuery } from '@florin/contract';
import { formatIban, formatSortCode } from '@florin/banking';
import type { Db, Row } from '@florin/database';
import { formatAmount, formatMoney, type Asset } from '@florin/money';
import { err, ok } from 'neverthrow';
import { HOUR_MS } from '#lib/time/clock';
import type { Context } from '#lib/context';
import { describeIssuer, formatKind } from '#lib/documents/wording';
import { downloadBatches } from '#lib/concurrency/long-work';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { inSnapshot } from '#lib/database/transaction';
import type { Caller } from '#service/auth/sessions.service';
import { findUserAccounts } from '#service/bank-accounts/bank-accounts.service';
import { readVerifiedDetails } from '#service/kyc/details-change.service';
import { findAccounts } from '#service/ledger/ledger.service';
import { countAttempt, type Throttle } from '#service/throttle/throttle.service';
import { describePeriod, readPeriod } from './period';
import type { Statement, StatementLine } from './statement';
import {
  findLines,
  findOpeningBalance,
  findTotals,
  type Period,
  type StatementEntry,
} from './statements.repository';

const BATCH_SIZE = 200;
const LONG_FROM = 1000;
const LONG_STATEMENTS: Throttle = {
  name: 'statement',
  tries: 60,
  perMs: HOUR_MS,
  what: 'long statements',
};
const MAX_ENTRIES = 250_000;
// Every line needs a date, and Intl formats one many times faster than Luxon.
const SHORT_DATE = { day: 'numeric', month: 'short', timeZone: 'Europe/London' } as const;
const DATE_IN_MONTH = new Intl.DateTimeFormat('en-GB', SHORT_DATE);
const DATE_WITH_YEAR = new Intl.DateTimeFormat('en-GB', { ...SHORT_DATE, year: 'numeric' });

type BankAccount = Row<'bankAccounts'>;

export async function describeStatement(
  { db, clock, config }: Context,
  caller: Caller,
  query: StatementQuery,
): Promise<Outcome<Statement>> {
  const now = clock.now();
  const days = readPeriod(query, now);
  if (days.isErr()) return err(days.error);
  const { field, start, end, name, slug } = days.value;
  const accounts = await findUserAccounts(db, caller.id);
  const chosen = query.currency ? ok(query.currency) : findOnlyCurrency(accounts);
  if (chosen.isErr()) return err(chosen.error);
  const asset = chosen.value;
  const wallet = (await findAccounts(db, caller.id, 'wallet')).find(each => each.asset === asset);
  if (!wallet) return notFound('wallet');
  const account = accounts.find(({ currency }) => currency === asset);

  const period = { walletId: wallet.id, since: start.toJSDate(), before: end.toJSDate() };
  const [opening, { count, moneyIn, moneyOut, fees }] = await inSnapshot(db, tx =>
    Promise.all([findOpeningBalance(tx, period), findTotals(tx, period)]),
  );
  if (field !== 'month' && count > MAX_ENTRIES)
    return invalidField(
      field,
      'That is too many transactions for one statement. Choose fewer days.',
    );
  const isLong = count > LONG_FROM;
  const allowed = isLong ? await countAttempt(db, LONG_STATEMENTS, caller.id) : ok();
  if (allowed.isErr()) return err(allowed.error);
  const closing = opening + moneyIn + moneyOut - fees;
  const figure = (label: string, minor: bigint) => ({
    label,
    value: formatMoney(minor, asset),
  });
  const movements = [
    figure('Money in', moneyIn),
    figure('Money out', -moneyOut),
    figure('Fees', fees),
  ];
  const dates = field === 'month' ? DATE_IN_MONTH : DATE_WITH_YEAR;
  const holder = await readVerifiedDetails(db, caller.id);

  return ok({
    filename: `florin-statement-${asset}-${slug}.pdf`,
    title: `${asset} statement, ${name}`,
    heading: `Statement for ${name}`,
    period: describePeriod(days.value, now),
    holder: { name: caller.legalName ?? '', address: holder?.address ?? '' },
    account: [
      { label: 'Currency', value: asset },
      ...(account
        ? listAccountDetails(account)
        : [{ label: 'Florin handle', value: `@${caller.handle}` }]),
    ],
    summary: [
      figure('Opening balance', opening),
      ...(count > 0 ? movements : []),
      figure('Closing balance', closing),
    ],
    lines: count > 0 ? readLines(db, period, count, dates) : undefined,
    isLong,
    issuer: describeIssuer(config),
  });
}

function findOnlyCurrency([account, another]: BankAccount[]): Outcome<Asset> {
  if (another) return invalidField('currency', 'You have two accounts. Choose GBP or EUR.');
  return account
    ? ok(account.currency)
    : refuse('not_found', 'You have no bank account. Give the currency of a wallet.');
}

const listAccountDetails = ({ sortCode, accountNumber, iban }: BankAccount) =>
  [
    { label: 'Sort code', value: formatSortCode(sortCode ?? '') },
    { label: 'Account number', value: accountNumber ?? '' },
    { label: 'IBAN', value: formatIban(iban) },
  ].filter(({ value }) => value);

/** A wallet's entries are only ever appended, so the first `count` are those that were totalled. */
async function* readLines(db: Db, period: Period, count: number, dates: Intl.DateTimeFormat) {
  let left = count;
  const read = (last?: StatementEntry) => findLines(db, period, BATCH_SIZE, last);
  for await (const entries of downloadBatches(BATCH_SIZE, read)) {
    yield entries.slice(0, left).flatMap(entry => buildEntryLines(entry, dates));
    left -= BATCH_SIZE;
    if (left <= 0) return;
  }
}

/** A fee has a line of its own. */
function buildEntryLines(entry: StatementEntry, dates: Intl.DateTimeFormat): StatementLine[] {
  const { asset, change, fee, balanceAfter, counterparty, outcome } = entry;
  const line = (description: string, detail: unknown[], amount: bigint, balance: bigint) => ({
    date: dates.format(entry.createdAt),
    description,
    detail: detail.filter(Boolean).join(' · '),
    moneyOut: amount < 0n ? formatAmount(amount, asset) : '',
    moneyIn: amount > 0n ? formatAmount(amount, asset) : '',
    balance: formatAmount(balance, asset),
  });
  const kind = formatKind(entry);
  const name = counterparty ?? kind;
  const detail = [
    counterparty && kind,
    entry.reference,
    outcome !== 'completed' && OUTCOME_NAMES[outcome],
  ];
  const main = line(name, detail, change + fee, balanceAfter + fee);
  return fee > 0n ? [main, line('Fee', [name], -fee, balanceAfter)] : [main];
}
