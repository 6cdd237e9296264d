import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { SANDBOX_KEY } from '#testing/client';
import { attempt, routesWhere, type Call } from '#testing/proof/calls';
import { buildExample } from '#testing/proof/examples';
import { useWorld } from '#testing/proof/world';

const lines: string[] = [];
const world = useWorld({ LOG_LEVEL: 'debug' }, { write: line => void lines.push(line) });
const { api } = world;

describe('the log', () => {
  const SECRET_FIELDS =
    /^(token|password|pin|deviceKey|recoveryCode|key|idempotency-key|number|cardToken)$/;

  const listSecrets = ({ who, params, body, headers }: Call) =>
    Object.entries<string>({ ...who, ...params, ...(!Buffer.isBuffer(body) && body), ...headers })
      .filter(([name]) => SECRET_FIELDS.test(name))
      .map(([, value]) => value);

  /** While it runs, every write fails, since the note of its change cannot be kept. */
  async function withBrokenDatabase(work: () => Promise<unknown>) {
    await sql`alter table changes add constraint broken check (false) not valid`.execute(
      api.context.db,
    );
    await work().finally(() =>
      sql`alter table changes drop constraint broken`.execute(api.context.db),
    );
  }

  it.each(routesWhere())(
    'holds no secret of %s, served, refused or failed',
    async (_, endpoint) => {
      const example = {
        ...(await buildExample(world, endpoint)),
        headers: { 'idempotency-key': randomUUID() },
      };
      await withBrokenDatabase(() => attempt(api, example));
      await attempt(api, { ...example, body: Buffer.from(`${JSON.stringify(example.body)}}`) });
      await attempt(api, example);
      const logged = lines.join('');
      const secrets = [...listSecrets(example), SANDBOX_KEY, api.context.config.secretKey];
      expect(secrets.filter(secret => new RegExp(`(?<!\\w)${secret}(?!\\w)`).test(logged))).toEqual(
        [],
      );
    },
  );

  it("names a failed call by its route's pattern, which holds no receipt link", async () => {
    const [[, endpoint]] = routesWhere(({ path }) => path === '/r/:token');
    const example = await buildExample(world, endpoint);
    await sql`alter table receipt_links rename to away`.execute(api.context.db);
    const { status } = await attempt(api, example);
    await sql`alter table away rename to receipt_links`.execute(api.context.db);
    expect(status).toBe(500);
    expect(lines.at(-1)).toContain('GET /r/:token');
    expect(lines.join('')).not.toContain(example.params.token);
  });
});

describe('every page', () => {
  function expectNoInlineScript(headers: any, html: string) {
    expect(headers['content-type']).toContain('text/html');
    const policy = String(headers['content-security-policy']);
    const scripts = /script-src ([^;]+)/.exec(policy) ?? /default-src ([^;]+)/.exec(policy);
    expect(scripts?.[1]).toMatch(/^'(self|none)'$/);
    expect(html).not.toMatch(/<script(?![^>]*\ssrc=)|<[^>]+\son[a-z]+\s*=|=\s*["']?javascript:/i);
  }

  it.each(routesWhere(({ produces }) => produces?.includes('text/html')))(
    'forbids inline script and has none: %s',
    async (_, endpoint) => {
      const { headers, text } = await attempt(api, {
        ...(await buildExample(world, endpoint)),
        headers: { accept: 'text/html' },
      });
      expectNoInlineScript(headers, text);
    },
  );

  it('forbids inline script and has none: the API reference', async () => {
    const { headers, body } = await api.app.inject('/docs');
    expectNoInlineScript(headers, body);
  });
});
