import type { Context } from '#lib/context';

/**
 * Background work that runs on a timer and finds what is due in the domain's own rows. There is no
 * job queue, so a job must be safe to run twice, and in several processes at once.
 */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}
