import type { Db, Row } from '@florin/database';
import type { Context } from '#lib/context';
import { inLondon } from '#lib/time/clock';
import { addReviewerMessage } from '#service/conversations/conversations.service';
import { notify } from '#service/notifications/notifications.service';
import { markDecided } from './support.repository';

// What the desk tells a customer. Each function expects the customer's lock to be held.

export { findSupportCase, selectSupportCases, type SupportCaseRow } from './support.repository';

type OpenCase = Pick<Row<'supportCases'>, 'id' | 'userId' | 'kind'>;
export type CaseOutcome = Exclude<Row<'supportCases'>['status'], 'open'>;

const OMBUDSMAN_MONTHS = 6;

const nameCase = ({ kind }: OpenCase) =>
  kind === 'question' || kind === 'complaint' ? kind : 'report';

const describeRightToRefer = (answeredAt: Date) =>
  [
    'This is our final response to your complaint. If you are not satisfied, you can ask the',
    'Financial Ombudsman Service to look at it, free of charge. You must do so within six months',
    `of this response, by ${inLondon(answeredAt).plus({ months: OMBUDSMAN_MONTHS }).toFormat('d MMMM yyyy')}:`,
    'www.financial-ombudsman.org.uk or 0800 023 4567.',
  ].join(' ');

export async function writeToCustomer(context: Context, tx: Db, open: OpenCase, text: string) {
  await addReviewerMessage(context, tx, open.id, text);
  await notify(context, tx, [
    {
      userId: open.userId,
      type: 'case_message',
      title: `A message about your ${nameCase(open)}`,
      body: 'Open it to read and reply.',
      subject: { kind: 'case', id: open.id },
    },
  ]);
}

/** The Ombudsman's paragraph is part of the stored message, so the record holds what was said. */
export async function closeSupportCase(
  context: Context,
  tx: Db,
  open: OpenCase,
  status: CaseOutcome,
  text: string,
) {
  const decidedAt = context.clock.now();
  const rights = open.kind === 'complaint' ? [describeRightToRefer(decidedAt)] : [];
  await markDecided(tx, open.id, { status, decidedAt });
  await addReviewerMessage(context, tx, open.id, [text.trim(), ...rights].join('\n\n'));
  await notify(context, tx, [
    {
      userId: open.userId,
      type: 'case_decided',
      title: `We have answered your ${nameCase(open)}`,
      body: 'Open it to read our answer.',
      subject: { kind: 'case', id: open.id },
    },
  ]);
}
