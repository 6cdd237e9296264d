import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['reference/**/*.spec.ts'],
    env: { REFERENCE_DIR: process.env.REFERENCE_DIR ?? '../shared/data' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
