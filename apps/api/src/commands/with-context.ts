import { checkClock } from '#lib/time/clock-check';
import { readConfig } from '#lib/settings/config';
import type { Context } from '#lib/context';
import { openContext } from '#lib/open-context';

/** Runs an operator's command on the database. What it throws becomes one line and exit code 1. */
export async function withContext(work: (context: Context, migrations: string[]) => unknown) {
  const { context, migrations, close } = await openContext(readConfig(process.env));
  try {
    await checkClock(context);
    await work(context, migrations);
  } finally {
    await close();
  }
}
