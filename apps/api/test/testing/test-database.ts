import { randomBytes } from 'node:crypto';
import { IN_MEMORY, connect } from '@florin/database';
import { sql } from 'kysely';

const SERVER_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(SERVER_URL);

/** Settings for an empty database: on the server in `TEST_DATABASE_URL`, or else in memory. */
export async function emptyDatabase() {
  if (!SERVER_URL) return { env: { DATA_DIR: IN_MEMORY }, drop: async () => undefined };
  const server = await connect({
    url: SERVER_URL,
    dataDir: IN_MEMORY,
    poolSize: 1,
    timeoutSeconds: 120,
  });
  const name = `florin_test_${randomBytes(6).toString('hex')}`;
  await sql`create database ${sql.id(name)}`.execute(server.db);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    env: { DATA_DIR: IN_MEMORY, DATABASE_URL: url.href },
    drop: () =>
      sql`drop database ${sql.id(name)} with (force)`.execute(server.db).then(server.close),
  };
}
