// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startLocalPostgres } from './local-postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startLocalPostgres({ max_connections: '300' });
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exitCode = status ?? 1;
