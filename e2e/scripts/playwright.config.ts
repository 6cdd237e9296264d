import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

/** Scripts that borrow the browser tests' harness, and are no part of the test run. */
export default defineConfig({
  ...tests,
  testMatch: ['*.script.ts', '*.bench.ts'],
  timeout: 600_000,
});
