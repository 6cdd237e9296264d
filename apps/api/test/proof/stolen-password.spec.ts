import type { Endpoint } from '@florin/contract';
import { expect, it } from 'vitest';
import { succeed } from '#testing/client';
import { signInAgain } from '#testing/devices';
import { attempt, formatRoute, routesWhere } from '#testing/proof/calls';
import { buildExample } from '#testing/proof/examples';
import { useWorld } from '#testing/proof/world';

// Taken from this list, never from what a route declares, so that a new route is presumed closed.
const OPEN_TO_THE_PASSWORD = [
  'GET /me',
  'POST /auth/signout',
  'GET /me/pin-reset',
  'POST /me/pin-reset',
];
/** Routes that take no session, so a stolen password makes no difference to them. */
const needsNoSession = ({ access }: Endpoint) => access === 'public' || access === 'sandboxKey';
const isClosed = (endpoint: Endpoint) =>
  !needsNoSession(endpoint) && !OPEN_TO_THE_PASSWORD.includes(formatRoute(endpoint));

const world = useWorld();
const { api } = world;

it.each(routesWhere(isClosed))(
  'a thief with the email and password sees and changes nothing at %s',
  async (_, endpoint) => {
    const example = await buildExample(world, endpoint);
    const victim = example.who as typeof world.owner;
    // A user who is still signing up has no PIN and no money to steal, so set a PIN first.
    if (!(await succeed(victim.get('/me'))).hasPin)
      await succeed(victim.put('/me/pin', { pin: '135790' }));
    const thief = await signInAgain(api, victim);
    const takesPassword = 'password' in (endpoint.body?.properties ?? {});
    const body = takesPassword ? { ...example.body, password: victim.password } : example.body;

    for (const confirmation of [undefined, 'device made-up', `pin`]) {
      const call = { ...example, who: thief, body, headers: { confirmation } };
      const { problem, changed } = await attempt(api, call);
      expect({ code: problem?.code, changed }).toEqual({
        code: 'confirmation_required',
        changed: [],
      });
    }
  },
);

it('leaves the owner signed in, and tells them', async () => {
  const owner = await api.customer({ balances: { GBP: '100' } });
  const thief = await signInAgain(api, owner);
  expect(JSON.stringify(await succeed(thief.get('/me')))).not.toContain('100.00');
  await thief.put('/me/pin', { pin: '135790', password: owner.password });
  await succeed(thief.post('/auth/signout'));
  expect((await owner.notifications())[0].type).toBe('new_device');
  await succeed(owner.pay(world.payee, '1', {}, { confirmation: `pin ${owner.pin}` }));
});
