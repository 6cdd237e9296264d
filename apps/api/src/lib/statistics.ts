import { sql } from 'kysely';
import type { Context } from './context';

/**
 * The embedded database has no autovacuum to tell its planner how the data lies, and without that
 * it sorts a whole history to find the latest few. So each table is sampled when it has doubled.
 */
export async function refreshStatistics({ db, config }: Context) {
  if (config.database.url) return;
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and pg_relation_size(oid) / 8192 > 2 * relpages + 10`.execute(db);
  for (const { relname } of rows) await sql`analyze ${sql.id(relname)}`.execute(db);
}
