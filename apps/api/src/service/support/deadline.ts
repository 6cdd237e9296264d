import { BUSINESS_DAYS_TO_ANSWER, type SupportCaseKind } from '@florin/contract';
import { addWeekdays, inLondon } from '#lib/time/clock';

/** Every weekday counts as a business day, so that a bank holiday only makes the answer early. */
export const calculateDeadline = (kind: SupportCaseKind, openedAt: Date) =>
  addWeekdays(inLondon(openedAt), BUSINESS_DAYS_TO_ANSWER[kind]).toJSDate();
