import type { Endpoint } from '@florin/contract';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { MAX_JSON_BYTES } from '#routes/http/bodies';
import { ROUTES } from '#routes/index';
import { BAD_ENVELOPES, SAMPLING, applyEdits, listBadEdits } from '#testing/proof/bad-values';
import {
  attempt,
  isForm,
  routesWhere,
  takesFile,
  type Attempt,
  type Call,
} from '#testing/proof/calls';
import { damage } from '#testing/proof/damage';
import { buildExample } from '#testing/proof/examples';
import { useWorld } from '#testing/proof/world';

const world = useWorld();

/** Refusals that are meant to leave a record of the attempt, and where. None moves money. */
const RECORDED = {
  '/sandbox/direct-debits/:id/collections': ['notifications'],
  '/sandbox/card-spends': ['notifications'],
  '/card-purchases': ['card_purchases', 'sandbox_card_charges'],
};

type Trial = [what: string, make: (example: Call) => Call];

/** A call that hangs fails by the test's time limit, and the books are audited at the end. */
async function expectNoFault(endpoint: Endpoint, trials: Trial[]) {
  const faults = [];
  let example: Call | undefined;
  for (const [what, make] of trials) {
    example ??= await buildExample(world, endpoint);
    const reply = await attempt(world.api, make(example));
    const fault = faultIn(endpoint, reply);
    if (fault) faults.push(`${what.slice(0, 200)}: ${fault}`);
    // The route accepts some odd values. If that used up the example's record, make a new one.
    if (reply.changed.length > 0) example = undefined;
  }
  expect(faults, `With FUZZ_SEED=${SAMPLING.seed}`).toEqual([]);
}

function faultIn({ path, produces }: Endpoint, { status, problem, changed }: Attempt) {
  if (status >= 500) return `answered ${status}`;
  if (status < 400) return undefined;
  if (!(problem?.code && problem.detail) && !produces?.includes('text/html'))
    return 'refused without a code and a sentence';
  const harmed = changed.filter(table => !RECORDED[path]?.includes(table));
  return harmed.length > 0 && `refused with ${problem?.code}, yet changed ${harmed}`;
}

function tryBadInput(_: string, endpoint: Endpoint) {
  const { method, body, consumes } = endpoint;
  const spoilt = listBadEdits(endpoint).map((edits): Trial => [
    JSON.stringify(edits),
    example => applyEdits(example, edits),
  ]);
  if (spoilt.length > 0)
    it('withstands bad values in its fields', () => expectNoFault(endpoint, spoilt));

  if (method !== 'GET') {
    it('withstands bad bodies and headers', () =>
      expectNoFault(
        endpoint,
        Object.entries(BAD_ENVELOPES).map(([what, bad]) => [
          what,
          example => ({ ...example, ...bad }),
        ]),
      ));
  }

  if (takesFile(endpoint)) {
    it('withstands damaged files', () => {
      const damages = fc.sample(damage, {
        ...SAMPLING,
        numRuns: SAMPLING.numRuns * 4,
        unbiased: true,
      });
      return expectNoFault(
        endpoint,
        damages.map(({ what, apply }) => [
          what,
          example => ({ ...example, body: apply(example.body) }),
        ]),
      );
    });
  }

  if (body || consumes) {
    it('refuses a body past its limit', async () => {
      const { bodyLimit = MAX_JSON_BYTES } = ROUTES.find(route => route.endpoint === endpoint)!;
      const oversize = Buffer.alloc(isForm(endpoint) ? bodyLimit * 3 : bodyLimit + 1, ' ');
      const { problem, changed } = await attempt(world.api, {
        ...(await buildExample(world, endpoint)),
        body: oversize,
      });
      expect({ code: problem?.code, changed }).toEqual({ code: 'too_large', changed: [] });
    });
  }

  // The examples of later routes need believable prices.
  if (method !== 'GET' && endpoint.path.includes('/prices')) {
    afterEach(async () => {
      await world.api.holdPrice('ETH', '2000');
      await world.api.holdPrice('EUR', '0.85');
    });
  }
}

const isClock = ({ path }: Endpoint) => path === '/sandbox/clock';
const hasInput = ({ method, params, query }: Endpoint) => method !== 'GET' || params || query;

describe.each(routesWhere(endpoint => hasInput(endpoint) && !isClock(endpoint)))('%s', tryBadInput);

describe('the odd values that were allowed', () => {
  beforeAll(() => world.api.advance(8 * 24 * 3600));

  it.each(routesWhere(({ method }) => method === 'GET'))(
    'outlast a week of jobs and can be read at %s',
    (_, endpoint) =>
      expectNoFault(endpoint, [
        ['afterwards', example => applyEdits(example, [{ path: ['query', 'limit'], value: 200 }])],
      ]),
  );
});

// Last, since years may pass: too many to pay each weekly order that the trials have made.
describe.each(routesWhere(isClock))('%s', (name, endpoint) => {
  beforeAll(() =>
    world.api.context.db.updateTable('standingOrders').set({ status: 'cancelled' }).execute(),
  );
  tryBadInput(name, endpoint);
});
