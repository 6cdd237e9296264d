import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { listProgramArguments } from '@florin/api/testing/prepared-program';

interface Options {
  apiOnly?: boolean;
  demoData?: boolean;
  settings?: Record<string, string>;
}

/** The real API serving the app's web build, on an in-memory database unless `settings` name one. */
export async function startServer({ apiOnly = false, demoData = false, settings }: Options) {
  const sandboxKey = randomUUID();
  const { DATABASE_URL, PUBLIC_URL, MODE, ...inherited } = process.env;
  const command = ['serve', ...(apiOnly ? ['--api-only'] : [])];
  const child = spawn(process.execPath, [...listProgramArguments(), ...command], {
    env: {
      ...inherited,
      HOST: '127.0.0.1',
      PORT: '0',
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

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /(http\S+)\/docs/.exec(line)?.[1];
      if (address) resolve(address);
    });
    child.once('close', () => reject(new Error(`The API did not start:\n${output}`)));
  });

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
