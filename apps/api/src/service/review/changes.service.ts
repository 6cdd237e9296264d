import type { Db } from '@florin/database';
import { ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { refuse, type Outcome } from '#lib/refusal';
import { IMPORT_A_LIST, canScreen, loadScreener } from '#service/sanctions/sanctions.service';
import type { OpenCase } from './access';
import {
  addFlagReason,
  findCheck,
  findPayeeToScreen,
  findTransfer,
  type CheckRow,
  type TransferRow,
} from './cases.repository';
import { hasBeenWarned } from './log.repository';

// A case can change while it waits. An approval is refused until the reviewer has seen the change.

export const buildCheckVersion = ({ screeningMatch }: CheckRow) =>
  screeningMatch?.uniqueId ?? 'clear';

export const buildTransferVersion = ({
  flagReasons,
  messageCount,
  cancelRequestedAt,
  fraudCaseId,
}: TransferRow) =>
  [flagReasons.length, messageCount, cancelRequestedAt ? 1 : 0, fraudCaseId].join('.');

export const findLatestMatch = ({ flagReasons }: TransferRow) =>
  flagReasons.filter(reason => reason.rule === 'sanctions').at(-1);

/** Screens a waiting payment's payee against today's list, and puts a new match on the case. */
export async function rescreenPayee(context: Context, transferId: string): Promise<Outcome> {
  const payee = await findPayeeToScreen(context.db, transferId);
  if (!payee) return ok();
  if (!(await canScreen(context))) return refuse('wrong_state', IMPORT_A_LIST);
  const screen = await loadScreener(context);
  const match = screen(payee.name, payee.dob ?? undefined, payee.clearedIds);
  if (match) {
    await addFlagReason(context.db, transferId, { rule: 'sanctions', ...match, late: true });
  }
  return ok();
}

const refuseChanged = (reasons: string[]) =>
  refuse(
    'case_changed',
    ['This case has changed.', ...reasons, 'Check it before you approve it again.'].join(' '),
  );

function listReasonsToStop(transfer: TransferRow) {
  const match = findLatestMatch(transfer);
  const isLate = (rule: 'sender_match' | 'fraud_payee') =>
    transfer.flagReasons.some(reason => reason.rule === rule && reason.late);
  return [
    match?.late &&
      `The payee now matches ${match.listedName} (${match.uniqueId}) on the sanctions list.`,
    isLate('sender_match') && 'The sender now matches the sanctions list.',
    isLate('fraud_payee') &&
      transfer.fraudCaseId &&
      'Another payment to this payee has been rejected as fraud.',
    transfer.cancelRequestedAt && 'The sender asks to cancel.',
  ].flatMap(reason => reason || []);
}

/**
 * Call with the case locked. If the reviewer sends the version that they were shown, it must be
 * current. If they send none, a late match or fraud mark, or a request to cancel, refuses them once.
 */
export async function requireUnchanged(
  tx: Db,
  { caseKind, caseId, reviewerId }: OpenCase,
  shownVersion?: string,
): Promise<Outcome> {
  if (caseKind === 'kyc' && shownVersion !== undefined) {
    return shownVersion === buildCheckVersion(await findCheck(tx, caseId))
      ? ok()
      : refuseChanged([]);
  }
  if (caseKind !== 'transfer') return ok();
  const transfer = await findTransfer(tx, caseId);
  const reasons = listReasonsToStop(transfer);
  const changed = refuseChanged(reasons);
  const knows =
    shownVersion === undefined
      ? reasons.length === 0 || (await hasBeenWarned(tx, caseId, reviewerId, changed.error.detail))
      : shownVersion === buildTransferVersion(transfer);
  return knows ? ok() : changed;
}
