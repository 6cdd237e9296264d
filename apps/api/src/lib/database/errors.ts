import type { Db } from '@florin/database';

/**
 * SQLSTATE codes and socket errors that mean the database is away, overloaded or read-only, that a
 * deadline passed, or that this host's clock is wrong (55F01, which is Florin's own).
 */
const AWAY =
  /^(08|25006|25P03|40|53|55F01|55P03|57|ENOTFOUND|EAI_AGAIN|ENETUNREACH|ECONN|EPIPE|ETIMEDOUT|ENOENT|EHOSTUNREACH)/;
const CONNECTION_LOST = /Connection terminated|connection error/;
const NO_CONNECTION = /timeout exceeded when trying to connect|due to connection timeout/;

/** Whether the wait for a connection timed out, in which case an immediate retry would too. */
export const isConnectTimeout = (error: unknown) => NO_CONNECTION.test((error as Error).message);

export const isSilentConnection = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ETIMEDOUT';

export const isDatabaseUnavailable = (error: NodeJS.ErrnoException) =>
  AWAY.test(error.code ?? '') || CONNECTION_LOST.test(error.message) || isConnectTimeout(error);

const DISK_FULL = '53100';
const DISK_FULL_REMEMBERED_MS = 10_000;

const diskFullAt = new WeakMap<Db, number>();

export function noteDiskFull(db: Db, error: unknown) {
  if ((error as NodeJS.ErrnoException).code === DISK_FULL)
    diskFullAt.set(db.priority, performance.now());
}

/**
 * Whether a transaction has just failed on a full disk. The health check cannot find out by itself,
 * because its small write may fit where a payment's does not.
 */
export const wasDiskJustFull = (db: Db) =>
  performance.now() - (diskFullAt.get(db.priority) ?? -Infinity) < DISK_FULL_REMEMBERED_MS;
