import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { IN_MEMORY } from '@florin/database';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { start } from '#start';
import { sandboxAt, succeed } from '#testing/client';
import { freePort, serverOwner, startLocalPostgres } from '#testing/local-postgres';
import { TEST_ENV } from '#testing/test-api';

const folder = mkdtempSync(join(tmpdir(), 'florin-addresses-'));
const [certificate, key] = [join(folder, 'server.crt'), join(folder, 'server.key')];
const request = 'req -x509 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost';
execFileSync('openssl', [...request.split(' '), '-out', certificate, '-keyout', key], {
  stdio: 'ignore',
});
const owner = await serverOwner();
if (owner) for (const path of [folder, key]) chownSync(path, owner.uid, owner.gid);
const postgres = await startLocalPostgres({
  ssl: 'on',
  ssl_cert_file: certificate,
  ssl_key_file: key,
});
afterAll(() => postgres.stop().then(() => rmSync(folder, { recursive: true })));

async function startAndPay(url: string) {
  const env = { ...TEST_ENV, DATA_DIR: IN_MEMORY, DATABASE_URL: url };
  const { address, context, stop } = await start(env, { jobs: false });
  onTestFinished(stop);
  const api = sandboxAt(address);
  const [ada, ben] = [await api.customer({ balances: { GBP: '50' } }), await api.customer()];
  await Promise.all(Array.from({ length: 20 }, () => succeed(ada.pay(ben, '1'))));
  expect(await ben.balance()).toBe('20.00');
  return context;
}

describe('over TLS', () => {
  const url = `postgres://postgres@localhost:${postgres.port}/postgres?sslmode=verify-full`;

  it("works with the server's certificate authority", async () => {
    const { db } = await startAndPay(`${url}&sslrootcert=${certificate}`);
    const connection = sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`;
    expect(await db.read(connection)).toEqual([{ ssl: true }]);
  });

  it('refuses a certificate that it cannot trace', () =>
    expect(startAndPay(url)).rejects.toThrow('certificate'));
});

describe('behind PgBouncer', () => {
  async function startPgBouncer(...settings: string[]) {
    const port = await freePort();
    const [file, users] = [join(folder, `${port}.ini`), join(folder, 'users')];
    writeFileSync(users, '"postgres" ""');
    const lines = [
      ...['[databases]', `postgres = host=127.0.0.1 port=${postgres.port}`, '[pgbouncer]'],
      ...['listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir ='],
      ...['auth_type = trust', `auth_file = ${users}`, ...settings],
    ];
    writeFileSync(file, lines.join('\n'));
    const env = { PATH: `${process.env.PATH}:/usr/sbin` };
    const pooler = spawn('pgbouncer', [file], { ...owner, env });
    onTestFinished(() => void pooler.kill());
    await once(pooler, 'spawn');
    await new Promise(up =>
      createInterface(pooler.stderr).on('line', line => line.includes('process up') && up(line)),
    );
    return `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  it('works in session mode', async () => {
    await startAndPay(await startPgBouncer('pool_mode = session'));
  });

  it.each(['transaction', 'statement'])('will not start in %s mode', async mode => {
    const url = await startPgBouncer(`pool_mode = ${mode}`);
    await expect(startAndPay(url)).rejects.toThrow('set pool_mode = session');
  });
});
