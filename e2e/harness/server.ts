import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

interface Options {
  /** The repository. */
  root: string;
  apiOnly?: boolean;
  demoData?: boolean;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real API on an in-memory database, serving the app's web build. */
export async function startServer({ root, apiOnly = false, demoData = false }: Options) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const sandboxKey = randomUUID();
  const { DATABASE_URL, PUBLIC_URL, MODE, ...inherited } = process.env;
  const command = ['apps/api/src/main.ts', 'serve', ...(apiOnly ? ['--api-only'] : [])];
  const child = spawn(process.execPath, ['--import', 'tsx', ...command], {
    cwd: root,
    env: {
      ...inherited,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: 'memory://',
      SANDBOX_KEY: sandboxKey,
      DEMO_DATA: String(demoData),
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output = (output + chunk).slice(-20_000)));
  }

  const isUp = () =>
    fetch(`${url}/health`).then(
      reply => reply.ok,
      () => false,
    );
  while (!(await isUp())) {
    if (child.exitCode !== null) throw new Error(`The API did not start:\n${output}`);
    await sleep(200);
  }

  return {
    url,
    sandboxKey,
    output: () => output,
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
