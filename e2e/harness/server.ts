import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '@florin/api/testing/local-postgres';

interface Options {
  /** The repository. */
  root: string;
  apiOnly?: boolean;
  demoData?: boolean;
  settings?: Record<string, string>;
}

/** The real API serving the app's web build, on an in-memory database unless `settings` name one. */
export async function startServer({ root, apiOnly = false, demoData = false, settings }: Options) {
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
      ...settings,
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
