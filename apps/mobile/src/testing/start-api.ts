import { join } from 'node:path';
import { startServer } from '../../../../e2e/harness/server';

/** One real API, on an in-memory database, serves every test file. */
export default async function startApi() {
  const server = await startServer({ root: join(__dirname, '../../../..'), apiOnly: true });
  Object.assign(process.env, { TEST_API_URL: server.url, TEST_SANDBOX_KEY: server.sandboxKey });
  Object.assign(globalThis, { server });
}
