import type { DestinationStream } from 'pino';
import { afterAll, beforeAll, expect } from 'vitest';
import type { Env } from '#lib/settings/config';
import { audit } from '#service/audit/audit.service';
import { start } from '#start';
import { SANDBOX_KEY, sandboxAt } from './client';
import { emptyDatabase } from './test-database';

export const TEST_ENV = {
  PORT: '0',
  SANDBOX_KEY,
  DEMO_DATA: 'false',
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** The real API on its own empty database. Due work runs only when the clock or a price is moved. */
export async function startTestApi(env: Env = {}, logTo?: DestinationStream) {
  const database = await emptyDatabase();
  const { context, app, address, stop } = await start(
    { ...TEST_ENV, ...database.env, ...env },
    { jobs: false, logTo },
  );
  return { ...sandboxAt(address), context, app, stop: () => stop().then(database.drop) };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Starts one API for a whole test file, and fails the file if the audit is unclean at the end. */
export function useTestApi(env?: Env, logTo?: DestinationStream) {
  const api = {} as TestApi;
  beforeAll(async () => void Object.assign(api, await startTestApi(env, logTo)));
  afterAll(async () => {
    const { problems } = await audit(api.context);
    await api.stop();
    expect(problems).toEqual([]);
  });
  return api;
}
