import { test as base, expect, type BrowserContext } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { createApiClient, type Api } from './api';
import { createPhone, type Phone } from './phone';
import { startServer, type Server } from './server';

export { expect };
export type { Api, Customer } from './api';
export type { Phone } from './phone';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Collects what must never happen: a call to another host, a crash, a blocked resource. */
function watch(context: BrowserContext, url: string, faults: string[]) {
  context.on('request', request => {
    const target = request.url();
    if (/^https?:/.test(target) && new URL(target).origin !== url) faults.push(`Called ${target}`);
  });
  context.on('weberror', error => faults.push(`Page error: ${error.error().stack}`));
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
    // An error boundary keeps a render error from the page, and React logs it instead.
    if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
      faults.push(message.text());
  });
}

interface Fixtures {
  server: Server;
  api: Api;
  app: Phone;
  /** Someone else's phone, with its own storage. */
  anotherPhone: () => Promise<Phone>;
  faults: string[];
}

interface WorkerFixtures {
  demoData: boolean;
  running: { file?: string; server?: Server };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  /** `test.use({ demoData: true })` starts the API with the demo accounts. */
  demoData: [false, { option: true, scope: 'worker' }],
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const running: WorkerFixtures['running'] = {};
      await use(running);
      await running.server?.stop();
    },
    { scope: 'worker' },
  ],
  // Tests move the clock and hold prices, and chance decides which files share a worker. So each
  // file has an API of its own.
  server: [
    async ({ running, demoData }, use, { file }) => {
      if (running.file !== file) {
        await running.server?.stop();
        Object.assign(running, { file, server: await startServer({ demoData }) });
      }
      await use(running.server!);
    },
    { timeout: 180_000 },
  ],
  faults: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      watch(context, server.url, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  api: ({ server }, use) => use(createApiClient(server)),
  app: ({ page, server }, use) => use(createPhone(page, server.url)),
  anotherPhone: async ({ browser, server, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, server.url, faults);
      return createPhone(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
