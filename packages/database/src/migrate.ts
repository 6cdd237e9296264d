import { Migrator, sql, type Kysely } from 'kysely';
import type { Db } from './db';
import { MIGRATIONS } from './migrations';

/** Brings the schema up to date, all or nothing, and names the migrations that it ran. */
export async function migrate(db: Db): Promise<string[]> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    { up: (tx: Kysely<unknown>) => sql.raw(statements).execute(tx) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error, results = [] } = await new Migrator({
    db: db.withoutPlugins(),
    provider,
  }).migrateToLatest();
  if (error) throw error;
  return results.map(result => result.migrationName);
}
