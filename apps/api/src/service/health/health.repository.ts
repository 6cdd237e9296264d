import type { Db } from '@florin/database';
import { sql } from 'kysely';

/** Takes the table locks that a payment takes, and commits a write as durably as a payment's. */
export const writeLikeAPayment = (db: Db) =>
  db.write([
    sql`lock table operations, transfers, notifications, accounts, entries in row exclusive mode`,
    sql`insert into health_checks (checked_at) values (now())
      on conflict (singleton) do update set checked_at = excluded.checked_at`,
  ]);
