import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Env } from '#lib/config';

const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../main.ts', import.meta.url))];

const launch = (args: string[], env: Env, program = FROM_SOURCE) =>
  spawn(process.execPath, [...program, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });

/** Runs a `florin` command to its end. */
export async function runFlorin(args: string[], env: Env) {
  const child = launch(args, env);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

/** Starts the API as a process of its own, which can be killed. */
export async function spawnFlorin(env: Env, program?: string[]) {
  const child = launch(['serve', '--api-only'], env, program);
  const [errors, exited] = [text(child.stderr), once(child, 'exit')];
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const found = /(http\S+)\/docs/.exec(line)?.[1];
      if (found) resolve(found);
    });
    void errors.then(message => reject(new Error(`Florin did not start: ${message}`)));
  });
  return { address, stop, pid: child.pid };
}
