import type { StatementQuery } from '@florin/contract';
import type { DateTime } from 'luxon';
import { ok } from 'neverthrow';
import { invalidField, type Outcome } from '#lib/refusal';
import { inLondon } from '#lib/time/clock';

const FULL_DATE = 'd MMMM yyyy';

/** The days that a statement covers, in London. `end` is the first moment after them. */
export interface StatementPeriod {
  field: 'month' | 'taxYear' | 'from';
  start: DateTime;
  end: DateTime;
  name: string;
  /** As it is written in a file's name. */
  slug: string;
}

export const readPeriod = (query: StatementQuery, now: Date) =>
  choosePeriod(query).andThrough(({ field, start }) =>
    start > inLondon(now) ? invalidField(field, 'That period has not begun yet.') : ok(),
  );

function choosePeriod({ month, taxYear, from, to }: StatementQuery): Outcome<StatementPeriod> {
  if ([month, taxYear, from ?? to].filter(Boolean).length !== 1)
    return invalidField('month', 'Give one of month, taxYear, or from and to.');
  if (month) {
    const start = inLondon(month);
    const end = start.plus({ months: 1 });
    return ok({ field: 'month', start, end, name: start.toFormat('MMMM yyyy'), slug: month });
  }
  if (taxYear) {
    const start = inLondon(`${taxYear}-04-06`);
    const end = start.plus({ years: 1 });
    const name = `the tax year ${start.year} to ${end.year}`;
    return ok({ field: 'taxYear', start, end, name, slug: `tax-year-${start.year}-${end.year}` });
  }
  if (!from || !to) return invalidField(from ? 'to' : 'from', 'Give both from and to.');
  if (from > to) return invalidField('to', 'The last day is before the first.');
  const [start, last] = [inLondon(from), inLondon(to)];
  const name = `${start.toFormat('d MMM yyyy')} to ${last.toFormat('d MMM yyyy')}`;
  return ok({ field: 'from', start, end: last.plus({ days: 1 }), name, slug: `${from}-to-${to}` });
}

export function describePeriod({ start, end }: StatementPeriod, now: Date) {
  const lastDay =
    end > inLondon(now)
      ? inLondon(now).toFormat(`${FULL_DATE}, HH:mm '(so far)'`)
      : end.minus({ days: 1 }).toFormat(FULL_DATE);
  return `${start.toFormat(FULL_DATE)} to ${lastDay}, London time`;
}
