import type { Context } from '#lib/context';
import { inTransaction } from '#lib/database/transaction';
import { inLondon, londonDay } from '#lib/time/clock';
import { notify, type NewNotification } from '#service/notifications/notifications.service';
import { claimDueReminders, type HoldingRow } from './holdings.repository';

const BATCH_SIZE = 500;

/** A new mortgage takes months to arrange, and a lender's offer often stands for six. */
const NOTICE = { savings: { days: 30 }, mortgage: { months: 6 } };

/** The day to remind on. It is today if the usual notice can no longer be given. */
export function scheduleReminder(
  { category, endsOn }: Pick<HoldingRow, 'category' | 'endsOn'>,
  today: string,
) {
  if (!endsOn || endsOn < today) return null;
  const usual = londonDay(inLondon(endsOn).minus(NOTICE[category]).toJSDate());
  return usual < today ? today : usual;
}

function buildReminder(holding: HoldingRow, today: string): NewNotification {
  const { id, userId, category, name, rate, laterRate } = holding;
  const endsOn = holding.endsOn ?? today;
  const [ends, becomes] = endsOn < today ? ['ended', 'became'] : ['ends', 'becomes'];
  const day = inLondon(endsOn).toFormat('d MMMM yyyy');
  const next = laterRate ? `, when it ${becomes} ${laterRate}%` : '';
  return {
    userId,
    type: 'holding_ending',
    title: `Your ${category === 'mortgage' ? 'mortgage deal' : 'savings rate'} ${endsOn < today ? 'has ended' : 'ends soon'}`,
    body: `The ${rate}% rate on ${name} ${ends} on ${day}${next}. See how today’s offers compare.`,
    subject: { kind: 'holding', id },
  };
}

export async function sendHoldingReminders(context: Context) {
  const today = londonDay(context.clock.now());
  for (let sent = BATCH_SIZE; sent === BATCH_SIZE;) {
    sent = await inTransaction(context.db, async tx => {
      const due = await claimDueReminders(tx, today, BATCH_SIZE);
      await notify(
        context,
        tx,
        due.map(holding => buildReminder(holding, today)),
      );
      return due.length;
    });
  }
}
