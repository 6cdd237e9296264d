import type { Db } from '@florin/database';
import { formatMoney } from '@florin/money';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction } from '#lib/database/transaction';
import type { Statement } from '#partners/bank-rail/camt-053';
import { addsUp, digest } from './entry-keys';
import { raiseExceptions, resolveFilledGaps } from './exceptions.repository';
import {
  findStatements,
  insertStatements,
  lockStatements,
  type NewStatement,
} from './statement-balances.repository';
import { findGaps } from './statement-gaps';

interface Imported {
  statement: Statement;
  row: NewStatement;
}

/** Stores each statement's balances. Returns how many discrepancies were sent to a reviewer. */
export async function recordBalances(context: Context, statements: Statement[]) {
  const now = context.clock.now();
  const byAccount = new Map<string, [Imported, ...Imported[]]>();
  for (const statement of statements) {
    const row = toRow(statement, now);
    if (!row) continue;
    const key = `${row.account} ${row.currency}`;
    if (!byAccount.get(key)?.push({ statement, row })) byAccount.set(key, [{ statement, row }]);
  }
  let raised = 0;
  for (const imported of byAccount.values())
    raised += await inTransaction(context.db, tx => recordAccount(tx, imported, now));
  return raised;
}

function toRow(statement: Statement, importedAt: Date): NewStatement | undefined {
  const { account, currency, name, opening, closing } = statement;
  const openedOn = (opening ?? closing)?.day;
  if (!currency || !openedOn) return undefined;
  const closedOn = closing?.day ?? openedOn;
  const figures = [opening?.amount, closing?.amount, statement.net].map(String);
  return {
    id: newId(),
    key: digest([account.id, currency, name, openedOn, closedOn, figures]),
    account: account.id,
    userId: account.userId ?? null,
    currency,
    name,
    sequence: statement.sequence ?? null,
    openingBalance: opening?.amount ?? null,
    openedOn,
    closingBalance: closing?.amount ?? null,
    closedOn,
    importedAt,
  };
}

async function recordAccount(tx: Db, imported: [Imported, ...Imported[]], now: Date) {
  const [{ row: first }] = imported;
  const show = (amount: bigint) => formatMoney(amount, first.currency);
  const buildException = (
    kind: 'unbalanced_statement' | 'statement_gap',
    row: NewStatement,
    difference: bigint,
    why: string,
  ) => ({
    id: newId(),
    kind,
    why,
    statementId: row.id,
    currency: row.currency,
    amount: difference < 0n ? -difference : difference,
    counterparty: row.account,
    reference: row.name,
    createdAt: now,
  });

  await lockStatements(tx, first.account);
  const fresh = await insertStatements(
    tx,
    imported.map(({ row }) => row),
  );
  const unbalanced = imported.flatMap(({ statement, row }) => {
    const { opening, closing, net } = statement;
    if (!fresh.has(row.id) || !opening || addsUp(statement)) return [];
    const expected = opening.amount + net;
    const ending = closing
      ? `it closes at ${show(closing.amount)}`
      : `it gives no closing balance in ${row.currency}`;
    const why = `Its entries lead from ${show(opening.amount)} to ${show(expected)}, but ${ending}. They are booked. Ask the bank for the whole statement.`;
    return buildException('unbalanced_statement', row, expected - (closing?.amount ?? 0n), why);
  });

  const stored = await findStatements(tx, first);
  const gaps = findGaps(stored).map(({ statement, before, opening, closing }) => {
    const mismatch =
      opening === closing
        ? `It is number ${statement.sequence}, but the statement before it was number ${before.sequence}`
        : `It opens at ${show(opening)} on ${statement.openedOn}, but the statement before it closed at ${show(closing)}`;
    const why = `${mismatch} on ${before.closedOn}. Import those in between.`;
    return buildException('statement_gap', statement, opening - closing, why);
  });
  const gapIds = new Set(gaps.map(({ statementId }) => statementId));
  const joinedIds = stored.map(({ id }) => id).filter(id => !gapIds.has(id));
  await resolveFilledGaps(tx, joinedIds, now);
  return raiseExceptions(tx, [...unbalanced, ...gaps]);
}
