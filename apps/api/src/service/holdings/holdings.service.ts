import {
  MAX_HOLDINGS,
  type Holding,
  type HoldingCategory,
  type HoldingFields,
} from '@florin/contract';
import { toDecimal } from '@florin/money';
import type { Db } from '@florin/database';
import { Result, err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { newId } from '#lib/database/ids';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { invalidField, notFound, refuse, type Outcome } from '#lib/refusal';
import { tidyText } from '#lib/tables/text';
import { londonDay } from '#lib/time/clock';
import { describeImplausibleRate } from '#service/catalogue/rate-check';
import { readOfferAmount } from '#service/catalogue/offer-amount';
import { readRate } from '#service/catalogue/sheet/cells';
import {
  deleteHolding,
  findHoldings,
  lockHolding,
  upsertHolding,
  type HoldingRow,
} from './holdings.repository';
import { scheduleReminder } from './reminders.service';

const present = (row: HoldingRow): Holding => ({
  id: row.id,
  category: row.category,
  name: row.name,
  amount: toDecimal(row.amount, 'GBP'),
  rate: row.rate,
  endsOn: row.endsOn ?? undefined,
  laterRate: row.laterRate ?? undefined,
  isa: row.isa,
  remindOn: row.remindOn,
  version: row.version,
});

export const listHoldings = async (db: Db, userId: string) => ({
  items: (await findHoldings(db, userId)).map(present),
  nextCursor: null,
});

/** Uses the rules for an offer's later rate, since an old account may pay almost nothing. */
const readHeldRate = (category: HoldingCategory, field: string, text: string): Outcome<string> =>
  readRate(tidyText(text), 'laterRate')
    .andThen(rate => {
      const fault = describeImplausibleRate(category, 'laterRate', Number(rate));
      return fault ? err(fault) : ok(rate);
    })
    .orElse(fault => invalidField(field, fault));

function readDetails({ category, endsOn, laterRate, ...typed }: HoldingFields) {
  const name = tidyText(typed.name);
  if (name === '') return invalidField('name', 'Give it a name.');
  if (endsOn && !endsOn.startsWith('20')) return invalidField('endsOn', 'Check the year.');
  if (laterRate !== undefined && !endsOn) {
    return invalidField('endsOn', 'Give the day on which the later rate takes over.');
  }
  return Result.combine([
    readOfferAmount(typed.amount),
    readHeldRate(category, 'rate', typed.rate),
    laterRate === undefined ? ok(null) : readHeldRate(category, 'laterRate', laterRate),
  ]).map(([amount, rate, later]) => ({
    category,
    name,
    amount,
    rate,
    endsOn: endsOn ?? null,
    laterRate: later,
    isa: category === 'savings' && typed.isa === true,
  }));
}

export async function addHolding({ db, clock }: Context, userId: string, typed: HoldingFields) {
  const details = readDetails(typed);
  if (details.isErr()) return err(details.error);
  const createdAt = clock.now();
  const remindOn = scheduleReminder(details.value, londonDay(createdAt));
  const holding = { ...details.value, id: newId(), userId, remindOn, version: 1, createdAt };
  return inTransaction(db, async tx => {
    await lockUsers(tx, [userId]);
    if ((await findHoldings(tx, userId)).length >= MAX_HOLDINGS) {
      return refuse('limit_exceeded', `You can note up to ${MAX_HOLDINGS}. Remove one first.`);
    }
    await upsertHolding(tx, holding);
    return ok(present(holding));
  });
}

export async function editHolding(
  { db, clock }: Context,
  userId: string,
  id: string,
  typed: HoldingFields & { version?: number },
) {
  return inTransaction(db, async tx => {
    const before = await lockHolding(tx, userId, id);
    if (!before) return notFound('account');
    if ((typed.version ?? before.version) !== before.version) {
      return refuse('terms_changed', 'You changed this on another device. Open it again.');
    }
    return readDetails(typed).asyncMap(async details => {
      // Correcting a balance must not repeat a reminder that has been sent.
      const isRescheduled =
        details.endsOn !== before.endsOn || details.category !== before.category;
      const remindOn = isRescheduled
        ? scheduleReminder(details, londonDay(clock.now()))
        : before.remindOn;
      const holding = { ...before, ...details, remindOn, version: before.version + 1 };
      await upsertHolding(tx, holding);
      return present(holding);
    });
  });
}

export const removeHolding = async ({ db }: Context, userId: string, id: string) =>
  (await deleteHolding(db, userId, id)) ? ok() : notFound('account');
