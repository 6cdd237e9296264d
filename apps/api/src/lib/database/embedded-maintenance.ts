import type { Db } from '@florin/database';
import { sql } from 'kysely';
import type { Context } from '#lib/context';

const CHECKPOINT_AFTER_BYTES = 32 * 1024 * 1024;

/** Does for the embedded database what a server's autovacuum and checkpointer do. */
export async function maintainEmbedded({ db, config }: Context) {
  if (config.database.url) return;
  if (!db.isTransaction) await vacuumTables(db);
  await analyseTables(db);
  await trimLog(db);
}

/** Frees the space of changed and deleted rows, by autovacuum's thresholds. */
async function vacuumTables(db: Db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  // A table's long values are stored, and counted, in its TOAST table.
  const { rows } = await sql<{ relname: string }>`
    select distinct relname from pg_class, unnest(array[oid, reltoastrelid]) as part
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and pg_stat_get_dead_tuples(part) > 50 + 0.2 * pg_stat_get_live_tuples(part)`.execute(db);
  for (const { relname } of rows) await sql`vacuum ${sql.id(relname)}`.execute(db);
}

/**
 * Refreshes the statistics of each table that has doubled in size. With stale ones, the planner
 * sorts a whole history to find its latest rows.
 */
async function analyseTables(db: Db) {
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and pg_relation_size(oid) / 8192 > 2 * relpages + 10`.execute(db);
  for (const { relname } of rows) await sql`analyze ${sql.id(relname)}`.execute(db);
}

/** The write-ahead log grows until a checkpoint, so run one when it has become large. */
async function trimLog(db: Db) {
  const { rows } = await sql`
    select from pg_control_checkpoint()
    where pg_current_wal_insert_lsn() - redo_lsn > ${CHECKPOINT_AFTER_BYTES}`.execute(db);
  if (rows.length > 0) await sql`checkpoint`.execute(db);
}
