import { STATUS_NAMES } from '@florin/contract';
import { formatIban, formatSortCode } from '@florin/banking';
import type { Db, Row } from '@florin/database';
import { formatAmount, formatMoney } from '@florin/money';
import { err, ok } from 'neverthrow';
import { HOUR_MS, inLondon } from '#lib/clock';
import type { Context } from '#lib/context';
import { issuerOf, kindNameOf } from '#lib/documents/wording';
import { downloadBatches } from '#lib/long-work';
import { invalidField, refuse, type Outcome } from '#lib/refusal';
import { inSnapshot } from '#lib/transaction';
import type { Caller } from '#service/auth/sessions.service';
import { findAccountsOf } from '#service/bank-accounts/bank-accounts.repository';
import { findLatestCheck } from '#service/kyc/kyc.repository';
import { findAccounts } from '#service/ledger/ledger.repository';
import { spendTry, type Throttle } from '#service/throttle/throttle.service';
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
const FULL_DATE = 'd MMMM yyyy';
// One for each line, and many times faster than Luxon.
const SHORT_DATE = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'Europe/London',
});

type BankAccount = Row<'bankAccounts'>;

export async function describeStatement(
  { db, clock, config }: Context,
  caller: Caller,
  { month, currency }: { month: string; currency?: BankAccount['currency'] },
): Promise<Outcome<Statement>> {
  const [start, now] = [inLondon(month), inLondon(clock.now())];
  if (start > now) return invalidField('month', 'That month has not begun yet.');
  const chosen = chooseAccount(await findAccountsOf(db, caller.id), currency);
  if (chosen.isErr()) return err(chosen.error);
  const account = chosen.value;
  const wallets = await findAccounts(db, caller.id, 'wallet');
  const wallet = wallets.find(({ asset }) => asset === account.currency);
  if (!wallet) throw new Error(`A bank account has no ${account.currency} wallet`);

  const end = start.plus({ months: 1 });
  const period = { walletId: wallet.id, since: start.toJSDate(), before: end.toJSDate() };
  const [opening, { count, moneyIn, moneyOut, fees }] = await inSnapshot(db, tx =>
    Promise.all([findOpeningBalance(tx, period), findTotals(tx, period)]),
  );
  const isLong = count > LONG_FROM;
  const allowed = isLong ? await spendTry(db, LONG_STATEMENTS, caller.id) : ok();
  if (allowed.isErr()) return err(allowed.error);
  const closing = opening + moneyIn + moneyOut - fees;
  const figure = (label: string, minor: bigint) => ({
    label,
    value: formatMoney(minor, account.currency),
  });
  const movements = [
    figure('Money in', moneyIn),
    figure('Money out', -moneyOut),
    figure('Fees', fees),
  ];
  const lastDay =
    end > now
      ? now.toFormat(`${FULL_DATE}, HH:mm '(the month so far)'`)
      : end.minus({ days: 1 }).toFormat(FULL_DATE);
  const heading = start.toFormat('MMMM yyyy');
  const check = await findLatestCheck(db, caller.id);

  return ok({
    filename: `florin-statement-${account.currency}-${month}.pdf`,
    title: `${account.currency} statement, ${heading}`,
    heading: `Statement for ${heading}`,
    period: `${start.toFormat(FULL_DATE)} to ${lastDay}, London time`,
    holder: { name: caller.legalName ?? '', address: check?.address ?? '' },
    account: detailsOf(account),
    summary: [
      figure('Opening balance', opening),
      ...(count > 0 ? movements : []),
      figure('Closing balance', closing),
    ],
    lines: count > 0 ? linesOf(db, period, count) : undefined,
    isLong,
    issuer: issuerOf(config),
  });
}

function chooseAccount(open: BankAccount[], currency?: string): Outcome<BankAccount> {
  const [account, another] = open.filter(each => !currency || each.currency === currency);
  if (another) return invalidField('currency', 'You have two accounts. Choose GBP or EUR.');
  return account
    ? ok(account)
    : refuse('not_found', `Open your ${currency ?? 'GBP or EUR'} account to get its statements.`);
}

const detailsOf = ({ currency, sortCode, accountNumber, iban }: BankAccount) =>
  [
    { label: 'Currency', value: currency },
    { label: 'Sort code', value: formatSortCode(sortCode ?? '') },
    { label: 'Account number', value: accountNumber ?? '' },
    { label: 'IBAN', value: formatIban(iban) },
  ].filter(({ value }) => value);

/** A wallet's entries are only ever appended, so the first `count` are those that were totalled. */
async function* linesOf(db: Db, period: Period, count: number) {
  let left = count;
  const read = (last?: StatementEntry) => findLines(db, period, BATCH_SIZE, last);
  for await (const entries of downloadBatches(BATCH_SIZE, read)) {
    yield entries.slice(0, left).flatMap(linesOfEntry);
    left -= BATCH_SIZE;
    if (left <= 0) return;
  }
}

/** A fee has a line of its own. */
function linesOfEntry(entry: StatementEntry): StatementLine[] {
  const { asset, change, fee, balanceAfter, counterparty, status } = entry;
  const line = (description: string, detail: unknown[], amount: bigint, balance: bigint) => ({
    date: SHORT_DATE.format(entry.createdAt),
    description,
    detail: detail.filter(Boolean).join(' · '),
    moneyOut: amount < 0n ? formatAmount(amount, asset) : '',
    moneyIn: amount > 0n ? formatAmount(amount, asset) : '',
    balance: formatAmount(balance, asset),
  });
  const kind = kindNameOf(entry);
  const name = counterparty ?? kind;
  const detail = [
    counterparty && kind,
    entry.reference,
    status !== 'completed' && STATUS_NAMES[status],
  ];
  const main = line(name, detail, change + fee, balanceAfter + fee);
  return fee > 0n ? [main, line('Fee', [name], -fee, balanceAfter)] : [main];
}
