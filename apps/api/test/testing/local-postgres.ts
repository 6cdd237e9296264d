import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string) {
  const newest =
    existsSync(DEBIAN_FOLDER) &&
    readdirSync(DEBIAN_FOLDER).sort((a, b) => Number(b) - Number(a))[0];
  return newest ? join(DEBIAN_FOLDER, newest, 'bin', name) : name;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}

/** A throwaway PostgreSQL on loopback. Its durability settings are the defaults: all on. */
export async function startLocalPostgres(settings: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'florin-postgres-'));
  const owner = await serverOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const asOwner = (program: string, ...args: string[]) =>
    run(postgresProgram(program), args, { ...owner, cwd: folder });
  const control = (...args: string[]) =>
    asOwner('pg_ctl', '-D', folder, '-l', join(folder, 'log'), '-w', ...args);

  await asOwner('initdb', '-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  const port = await freePort();
  const lines = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  appendFileSync(
    join(folder, 'postgresql.conf'),
    lines.map(([name, value]) => `${name} = '${value}'\n`).join(''),
  );
  await control('start');
  return {
    port,
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops it as a crash would, so that it comes back through recovery. */
    crashAndRestart: () => control('restart', '-m', 'immediate'),
    stop: () => control('stop', '-m', 'immediate').then(() => rmSync(folder, { recursive: true })),
  };
}

/** Neither PostgreSQL nor PgBouncer will run as root. */
export async function serverOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const readId = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}
