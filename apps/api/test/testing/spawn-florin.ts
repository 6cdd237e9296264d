import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Env } from '#lib/settings/config';
import { listProgramArguments } from './prepared-program';

const launch = (args: string[], env: Env, program = listProgramArguments()) =>
  spawn(process.execPath, [...program, ...args], {
    env: { PATH: process.env.PATH, TEST_PREPARED: process.env.TEST_PREPARED, ...env },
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
  const lines = createInterface(child.stdout);
  const address = await new Promise<string>((resolve, reject) => {
    lines.on('line', line => {
      const found = /(http\S+)\/docs/.exec(line)?.[1];
      if (found) resolve(found);
    });
    void errors.then(message => reject(new Error(`Florin did not start: ${message}`)));
  });
  return { address, stop, lines, exited, pid: child.pid };
}
