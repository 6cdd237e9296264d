import type { Context } from '#lib/context';

/**
 * Does whatever the clock and the domain's own rows say is due. There is no queue to fall out of
 * step with them, so a job must be safe to run twice, and in several processes at once.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}
