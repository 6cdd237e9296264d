import type { SanctionsList } from '@florin/contract';
import type { Db, SanctionsMatch } from '@florin/database';
import { perContext, type Context } from '#lib/context';
import { maintainEmbedded } from '#lib/database/embedded-maintenance';
import { orMalformed } from '#lib/imports/import-file';
import { batcher } from '#lib/concurrency/batcher';
import { paced, waitForSlice } from '#lib/concurrency/long-work';
import { RefusalError, type Refusal } from '#lib/refusal';
import { inLongTransaction } from '#lib/database/transaction';
import { FICTIONAL_LIST } from './fictional-list';
import { readSanctionsFile } from './list-file';
import { NameIndex } from './name-index';
import {
  findClearedIds,
  findListSummary,
  readListedNames,
  replaceList,
} from './sanctions.repository';

export { saveScreeningProgress, selectClearedIds } from './sanctions.repository';

export const IMPORT_A_LIST =
  'There is no sanctions list, so nobody can be verified and no bank can be paid. Import one with: florin import-sanctions FILE';

const CANNOT_SCREEN: Refusal = {
  code: 'feature_unavailable',
  detail: 'This service cannot make payments to bank details yet.',
};

/** The sandbox has a fictional list. A live service has none until its operator imports one. */
export const canScreen = async ({ config, db }: Context) =>
  Boolean(config.sandbox ?? (await findListSummary(db)));

/** A longer name can take milliseconds to screen, so such names take turns with other calls. */
const LONG_NAME_LENGTH = 32;

const cache = perContext((): { listId?: number; index?: Promise<NameIndex> } => ({}));

/**
 * Finds a name on the sanctions list. Call it outside any transaction. Given a date of birth, it
 * clears a namesake of another age. With no list it throws, so that no caller can mistake that for
 * no match.
 */
export async function screenName(
  context: Context,
  name: string,
  dob?: string,
): Promise<SanctionsMatch | undefined> {
  const screen = await loadScreener(context);
  if (name.length > LONG_NAME_LENGTH) await waitForSlice();
  return screen(name, dob);
}

/** `screenName` for a user's own details. It passes over any match that a reviewer has cleared. */
export async function screenUser(
  context: Context,
  userId: string,
  { legalName, dob }: { legalName: string; dob: string },
) {
  const screen = await loadScreener(context);
  return screen(legalName, dob, await findClearedIds(context.db, userId));
}

/** `screenName` for many names, with one read of the list. */
export async function loadScreener(context: Context) {
  const index = await currentIndex(context);
  return (...search: Parameters<NameIndex['find']>): SanctionsMatch | undefined => {
    const listed = index.find(...search);
    return listed && { uniqueId: listed.uniqueId, listedName: listed.name, regime: listed.regime };
  };
}

/** The current list's id, or 0 if there is none. Calls that arrive together share one query. */
const readListId = perContext(({ db }) =>
  batcher({ maxSize: 500, bypassStalled: true }, async (calls: undefined[]) => {
    const id = (await findListSummary(db.priority))?.id ?? 0;
    return calls.map(() => id);
  }),
);

/** Checks the list's id on every call, so an import by another process takes effect at once. */
async function currentIndex(context: Context): Promise<NameIndex> {
  const listId = await readListId(context)(undefined);
  if (!listId && !context.config.sandbox) throw new RefusalError(CANNOT_SCREEN);
  const cached = cache(context);
  if (!cached.index || listId > (cached.listId ?? 0)) {
    cached.listId = listId;
    cached.index = buildIndex(context, listId).catch((error: unknown) => {
      cached.index = undefined;
      throw error;
    });
  }
  return cached.index;
}

async function buildIndex(context: Context, listId: number) {
  const { db } = context;
  const index = new NameIndex();
  const names = listId ? readListedNames(db, listId) : FICTIONAL_LIST;
  for await (const listed of paced(names)) index.add(listed);
  // If the list was replaced while it was being read, this index may be incomplete.
  const isReplaced = listId > 0 && (await findListSummary(db))?.id !== listId;
  return isReplaced ? currentIndex(context) : index;
}

/** The current list, if some customers have yet to be screened against it. */
export async function findUnscreenedList(db: Db) {
  const list = await findListSummary(db);
  return list?.screenedAt ? undefined : list;
}

export async function describeList({ db }: Context): Promise<SanctionsList> {
  const list = await findListSummary(db);
  return {
    designations: list?.designationCount ?? 0,
    names: list?.nameCount ?? 0,
    importedAt: list?.importedAt.toISOString() ?? null,
  };
}

/** Replaces the list, or leaves it as it was if any part of the file is malformed. */
export const importSanctions = async (context: Context, file: AsyncIterable<Uint8Array>) =>
  (await orMalformed(readSanctionsFile(file))).asyncMap(async names => {
    const list = {
      nameCount: names.length,
      designationCount: new Set(names.map(({ uniqueId }) => uniqueId)).size,
      importedAt: context.clock.now(),
    };
    await inLongTransaction(context.db, tx => replaceList(tx, list, names));
    await maintainEmbedded(context);
    return describeList(context);
  });
