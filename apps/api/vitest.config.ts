import { configDefaults, defineConfig } from 'vitest/config';

const needingPostgres = process.env.TEST_DATABASE_URL ? [] : ['src/proof/crashes.spec.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    exclude: [...configDefaults.exclude, ...needingPostgres],
  },
});
