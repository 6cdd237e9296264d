import { connect, migrate } from '@florin/database';
import { destination, pino, type DestinationStream } from 'pino';
import { Clock } from './time/clock';
import type { Config } from './settings/config';
import type { Context } from './context';
import { deriveKey } from './secrets/crypto';

/** Connects, migrates, and makes sure that the database belongs to these settings. */
export async function openContext(config: Config, logTo?: DestinationStream) {
  // A database error's other fields can quote customers' data, so they are not logged.
  const err = ({ message, code, stack }: NodeJS.ErrnoException) => ({ message, code, stack });
  const log = pino({ level: config.logLevel, serializers: { err } }, logTo ?? openStandardOutput());
  const { db, crashed, close } = await connect(config.database, log);
  const context: Context = { db, config, log, clock: new Clock() };
  try {
    const migrations = await migrate(db);
    await claimDatabase(context);
    return { context, migrations, crashed, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Logging never blocks a request. If the log's reader falls far behind, lines are dropped. */
const openStandardOutput = () => destination({ sync: false, maxLength: 16 * 1024 * 1024 });

async function claimDatabase({ db, config, clock }: Context) {
  const keyFingerprint = config.sandbox
    ? null
    : deriveKey(config.secretKey, 'fingerprint').toString('hex');
  await db
    .insertInto('instance')
    .values({ mode: config.mode, keyFingerprint })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const instance = await db.selectFrom('instance').selectAll().executeTakeFirstOrThrow();
  if (instance.mode !== config.mode) {
    throw new Error(
      `This is a ${instance.mode} database, and cannot be opened with MODE=${config.mode}.`,
    );
  }
  if (instance.keyFingerprint !== keyFingerprint) {
    throw new Error('SECRET_KEY is not the one that this database was first started with.');
  }
  clock.offsetMs = instance.clockOffsetMs;
}
