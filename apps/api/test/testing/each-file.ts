import { afterAll, vi } from 'vitest';
import './saved-clusters.js';

// Every customer costs several hashes, so on the embedded database Argon2 runs at its lowest cost.
// The same tests run at the real cost on PostgreSQL, as does every spawned Florin.
vi.mock('@node-rs/argon2', async importOriginal => {
  const argon2 = await importOriginal<typeof import('@node-rs/argon2')>();
  const cost = process.env.TEST_DATABASE_URL ? {} : { memoryCost: 8, timeCost: 1 };
  const hash: typeof argon2.hash = (secret, options) =>
    argon2.hash(secret, { ...options, ...cost });
  return { ...argon2, hash };
});

// A worker keeps its modules from one file to the next, so nothing may be left changed in them.
afterAll(() => void vi.restoreAllMocks().useRealTimers().unstubAllEnvs());
