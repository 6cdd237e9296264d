import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

/** Runs the scripts that use the browser tests' harness but are not tests. */
export default defineConfig({
  ...tests,
  testMatch: ['*.script.ts', '*.bench.ts'],
  timeout: 600_000,
});
