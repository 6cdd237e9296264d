import PQueue from 'p-queue';
import type pg from 'pg';

export interface Pool {
  connect(): Promise<pg.PoolClient>;
  end(): Promise<void>;
}

/** The share of a pool's connections that ordinary work cannot take. */
const RESERVED_SHARE = 0.4;

/**
 * Wraps the pool for work other than payments, which may hold only part of it. That work waits here
 * and never in the pool's own queue, so a payment finds a free connection or, in a pool of one, is
 * served next.
 */
export function reserveConnections(pool: Pool, size: number, maxWaitMs: number): Pool {
  const slots = new PQueue({ concurrency: Math.ceil(size * (1 - RESERVED_SHARE)) });

  /** Waits for a free slot, and resolves with the function that releases it. */
  const takeSlot = () =>
    new Promise<() => void>((resolve, reject) => {
      const waiting = new AbortController();
      // The message is pg's own, because callers recognise a connection timeout by it.
      const giveUp = () => waiting.abort(new Error('timeout exceeded when trying to connect'));
      const deadline = setTimeout(giveUp, maxWaitMs);
      function hold() {
        clearTimeout(deadline);
        return new Promise<void>(free => resolve(free));
      }
      slots.add(hold, { signal: waiting.signal }).catch(reject);
    });

  return {
    end: () => pool.end(),
    async connect() {
      const free = await takeSlot();
      const client = await pool.connect().catch((error: unknown) => {
        free();
        throw error;
      });
      // pg gives a client a new `release` each time that it is handed out.
      const { release } = client;
      client.release = broken => {
        release(broken);
        free();
      };
      return client;
    },
  };
}
