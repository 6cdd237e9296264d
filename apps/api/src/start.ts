import type { AddressInfo } from 'node:net';
import type { DestinationStream } from 'pino';
import { runDueWork, startJobs } from '#jobs/runner';
import { formatAddress, readConfig, type Env } from './lib/settings/config';
import { openContext } from '#lib/open-context';
import { buildServer } from '#routes/http/server';
import { checkBankSettings } from '#service/bank-accounts/bank-accounts.service';
import { addDemoData } from '#service/sandbox/demo/demo.service';

interface Options {
  /** The app's web build, to serve beside the API. */
  webRoot?: string;
  /** If false, jobs run only when the sandbox's controls trigger them. */
  jobs?: boolean;
  logTo?: DestinationStream;
}

/** Starts one Florin process: its database, its HTTP server and its jobs. */
export async function start(env: Env, { webRoot, jobs = true, logTo }: Options = {}) {
  const config = readConfig(env);
  const { context, crashed, close } = await openContext(config, logTo);
  try {
    checkBankSettings(context);
    if (config.sandbox?.demoData) await addDemoData(context, runDueWork);
    const app = await buildServer(context, webRoot);
    await app.listen({ host: config.host, port: config.port });
    const address = formatAddress(config.host, (app.server.address() as AddressInfo).port);
    if (!env.PUBLIC_URL) config.publicUrl = address;
    const stopJobs = jobs ? startJobs(context) : undefined;
    const stop = () => Promise.all([app.close(), stopJobs?.()]).then(close);
    return { context, app, address, crashed, stop };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Stop what is using it, or set PORT.`, {
      cause: error,
    });
  }
}
