import type { Problem, RefusalCode } from '@florin/contract';
import { i18n } from '@/locales';

/** Failures that the app detects itself, with no refusal from the API. */
const LOCAL_MESSAGES = {
  no_answer: 'failed.noAnswer',
  not_sent: 'failed.notSent',
  not_saved: 'failed.notSaved',
  reply_lost: 'failed.replyLost',
  outcome_unknown: 'failed.outcomeUnknown',
  unconfirmed: 'blocked.unconfirmed',
  unexpected: 'failed.unexpected',
  /** The user closed the PIN sheet, or the reply was for an earlier session. */
  cancelled: 'failed.notSent',
} as const;

type LocalCode = keyof typeof LOCAL_MESSAGES;

/** Why a call failed. Its `message` is always fit to show. */
export class Refusal extends Error {
  readonly code: RefusalCode | LocalCode;
  readonly problem?: Problem;

  constructor(reason: Problem | LocalCode, options?: ErrorOptions) {
    super(typeof reason === 'string' ? i18n.t(LOCAL_MESSAGES[reason]) : reason.detail, options);
    this.code = typeof reason === 'string' ? reason : reason.code;
    if (typeof reason !== 'string') this.problem = reason;
  }

  /** The API said no and did nothing. After any other failure the work may have been done. */
  get isFinal() {
    return this.problem !== undefined && this.problem.status < 500;
  }
}

export const toRefusal = (error: unknown) =>
  error instanceof Refusal ? error : new Refusal('unexpected', { cause: error });

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}
