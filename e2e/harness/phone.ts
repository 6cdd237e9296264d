import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Customer } from './api';

/** The screen of an iPhone SE. */
export const SMALL_PHONE = { width: 375, height: 667 };

/** One browser tab, driven as its user would. A string names a control exactly. */
export function createPhone(page: Page, url: string) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (label: string) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });
  const radio = (name: string | RegExp) => page.getByRole('radio', { name, exact: true });
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true });

  async function enterPin(pin: string) {
    await expect(field('PIN')).toHaveValue('');
    await field('PIN').fill(pin);
  }

  async function unlock({ pin }: Pick<Customer, 'pin'>) {
    await enterPin(pin);
    await expect(button('Forgot your PIN?')).toBeHidden();
  }

  return {
    page,
    button,
    field,
    radio,
    text,
    enterPin,
    unlock,
    tap: (name: string | RegExp) => button(name).click(),
    choose: (name: string | RegExp) => radio(name).click(),
    tab: (name: string) => page.getByRole('tab', { name, exact: true }).click(),
    see: (words: string | RegExp) => expect(text(words).first()).toBeVisible(),
    visit: (path = '') => page.goto(`${url}/app/${path}`),

    /** Opens the app at a link's path, signed in and unlocked. */
    async open(customer: Pick<Customer, 'token' | 'user' | 'pin'>, path = '') {
      const session = JSON.stringify({ token: customer.token, user: customer.user });
      await page.goto(`${url}/health`);
      await page.evaluate(stored => {
        sessionStorage.clear();
        sessionStorage.setItem('florin.session', stored);
      }, session);
      await page.goto(`${url}/app/${path}`);
      await unlock(customer);
    },

    /** Signs in from Welcome, as far as Unlock. */
    async signIn({ email, password }: Pick<Customer, 'email' | 'password'>) {
      await button('Sign in').click();
      await field('Email').fill(email);
      await field('Password').fill(password);
      await field('Password').press('Enter');
    },

    /** Taps a button that saves a file, and returns the file's name and content. */
    async download(name: string | RegExp, encoding: BufferEncoding = 'utf8') {
      const [file] = await Promise.all([page.waitForEvent('download'), button(name).click()]);
      return { name: file.suggestedFilename(), text: await readFile(await file.path(), encoding) };
    },

    /** Saves a picture into the folder that SHOTS names, if it is set. */
    async shot(name: string) {
      if (!process.env.SHOTS) return;
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
      );
      expect.soft(found).toEqual([]);
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
