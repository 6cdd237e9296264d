import type { Row } from '@florin/database';
import { DateTime } from 'luxon';
import { addWeekdays } from '#lib/time/clock';

type Period = Pick<
  Row<'bankStatements'>,
  'openedOn' | 'closedOn' | 'openingBalance' | 'closingBalance' | 'sequence'
>;

/** Whether a statement starts part-way through a longer one, which gives no balance for that day. */
const startsInside = (statement: Period, longer: Period) =>
  longer.openedOn < statement.openedOn &&
  (longer.closedOn > statement.openedOn || longer.closedOn >= statement.closedOn);

/**
 * A missing statement whose entries cancel out shows only in the bank's numbering. Some banks number
 * all their accounts in one series, so a weekday must have been skipped too.
 */
function skipsStatement(statement: Period, before: Period) {
  if (statement.sequence === null || before.sequence === null) return false;
  const nextWeekday = addWeekdays(DateTime.fromISO(before.closedOn), 1).toFormat('yyyy-MM-dd');
  return statement.sequence > before.sequence + 1n && statement.closedOn > nextWeekday;
}

/**
 * Finds the statements that do not follow on from the one before. The
 * statements must be one account's, in order.
 */
export function findGaps<T extends Period>(statements: T[]) {
  const gaps: { statement: T; before: T; opening: bigint; closing: bigint }[] = [];
  const starts = new Set<string>();
  let before: T | undefined;
  for (const statement of statements) {
    const { openingBalance: opening, openedOn, closedOn } = statement;
    const closing = before?.closingBalance ?? null;
    const start = `${openedOn} ${opening}`;
    if (before && opening !== null && closing !== null) {
      const followsOn = opening === closing && !skipsStatement(statement, before);
      const overlaps = starts.has(start) || startsInside(statement, before);
      if (!followsOn && !overlaps) gaps.push({ statement, before, opening, closing });
    }
    starts.add(start);
    if (!before || closedOn >= before.closedOn) before = statement;
  }
  return gaps;
}
