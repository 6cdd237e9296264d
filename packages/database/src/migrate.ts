import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './db';
import { MIGRATIONS } from './migrations';

/** Runs the pending migrations, up to `last` if given, in one transaction. Returns their names. */
export function migrate(db: Db, last?: string): Promise<string[]> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS))
    migrations[name] = { up: async tx => void (await sql.raw(statements).execute(tx)) };
  const provider = { getMigrations: async () => migrations };
  return db.atomically(
    async tx => {
      // Kysely's own lock would be released before this transaction commits.
      await sql`select pg_advisory_xact_lock(hashtext('migrations'), 0)`.execute(tx);
      const migrator = new Migrator({
        db: tx.withoutPlugins(),
        provider,
        disableTransactions: true,
      });
      const { error, results = [] } = await (last
        ? migrator.migrateTo(last)
        : migrator.migrateToLatest());
      if (error) throw error;
      return results.map(result => result.migrationName);
    },
    { long: true },
  );
}
