import { test as base, expect, type BrowserContext } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { apiOf, type Api } from './api';
import { phoneOf, type Phone } from './phone';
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
  });
}

interface Fixtures {
  api: Api;
  app: Phone;
  /** Someone else's phone, with its own storage. */
  anotherPhone: () => Promise<Phone>;
  faults: string[];
}

export const test = base.extend<Fixtures, { demoData: boolean; server: Server }>({
  /** `test.use({ demoData: true })` starts the API with the demo accounts. */
  demoData: [false, { option: true, scope: 'worker' }],
  server: [
    async ({ demoData }, use) => {
      const server = await startServer({ root: ROOT, demoData });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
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
  api: ({ server }, use) => use(apiOf(server)),
  app: ({ page, server }, use) => use(phoneOf(page, server.url)),
  anotherPhone: async ({ browser, server, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, server.url, faults);
      return phoneOf(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
