// The long run of the simulation, on PostgreSQL: TEST_DATABASE_URL's, or a throwaway one.
import { randomInt } from 'node:crypto';
import { InvalidArgumentError, program } from 'commander';
import { readConfig } from '#lib/settings/config';
import { openContext } from '#lib/open-context';
import { startLocalPostgres } from '#testing/local-postgres';
import { simulate, type Plan } from './simulation';

function whole(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

const plan = program
  .name('npm run soak --')
  .option('--operations <count>', 'calls to make', whole, 1_000_000)
  .option('--groups <count>', 'groups of customers acting at once', whole, 200)
  .option('--seed <seed>', 'repeat an earlier run', whole, randomInt(1, 1e9))
  .parse()
  .opts<Plan>();

console.log(`Seed ${plan.seed}: ${plan.operations} operations by ${plan.groups} groups`);
const began = performance.now();
const seconds = () => Math.round((performance.now() - began) / 1000);

// It tests the logic and the locks, not durability, so it need not wait for the disk.
const postgres = process.env.TEST_DATABASE_URL
  ? undefined
  : await startLocalPostgres({ fsync: 'off', shared_buffers: '1GB', max_wal_size: '4GB' });
process.env.TEST_DATABASE_URL ??= postgres?.url;
// Imported late, since it reads that setting as it loads.
const { emptyDatabase } = await import('#testing/test-database');
const database = await emptyDatabase();
const { context, close } = await openContext(readConfig({ ...database.env, LOG_LEVEL: 'error' }));
try {
  const { operations, seen } = await simulate(context, {
    ...plan,
    onProgress: done => console.log(`${String(done).padStart(9)} operations, ${seconds()} s`),
  });
  for (const [event, times] of [...seen].sort())
    console.log(`${String(times).padStart(9)} ${event}`);
  console.log(
    `${operations} operations in ${seconds()} s matched the model, and the audit is clean.`,
  );
} catch (error) {
  console.error(error);
  process.exitCode = 1;
} finally {
  await close();
  await database.drop();
  await postgres?.stop();
}
