import type { SanctionsList } from '@florin/contract';
import type { SanctionsMatch } from '@florin/database';
import { perContext, type Context } from '#lib/context';
import { orMalformed } from '#lib/import-file';
import { paced } from '#lib/long-work';
import { RefusalError, type Refusal } from '#lib/refusal';
import { FICTIONAL_LIST } from './fictional-list';
import { readSanctionsFile } from './list-file';
import { NameIndex } from './name-index';
import { findListSummary, findListedNames, replaceList } from './sanctions.repository';

export const IMPORT_A_LIST =
  'There is no sanctions list, so nobody can be verified and no bank can be paid. Import one with: florin import-sanctions FILE';

const CANNOT_SCREEN: Refusal = {
  code: 'feature_unavailable',
  detail: 'This service cannot make payments to bank details yet.',
};

/** The sandbox has a fictional list. A live service has none until its operator imports one. */
export const canScreen = async ({ config, db }: Context) =>
  Boolean(config.sandbox ?? (await findListSummary(db)));

const cache = perContext((): { listId?: number; index?: Promise<NameIndex> } => ({}));

/**
 * Called outside any transaction. With a date of birth, a namesake of another age is cleared. With
 * no list it throws, so that no caller can take that for a clean name.
 */
export async function screenName(
  context: Context,
  name: string,
  dob?: string,
): Promise<SanctionsMatch | undefined> {
  const listed = (await currentIndex(context)).find(name, dob);
  return listed && { uniqueId: listed.uniqueId, listedName: listed.name, regime: listed.regime };
}

/** Asks which list is current every time, so an import by another process counts at once. */
async function currentIndex(context: Context) {
  const listId = (await findListSummary(context.db))?.id ?? 0;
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

async function buildIndex({ db }: Context, listId: number) {
  const index = new NameIndex();
  const names = listId ? await findListedNames(db) : FICTIONAL_LIST;
  for await (const listed of paced(names)) index.add(listed);
  return index;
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
    await replaceList(context.db, {
      names,
      nameCount: names.length,
      designationCount: new Set(names.map(({ uniqueId }) => uniqueId)).size,
      importedAt: context.clock.now(),
    });
    return describeList(context);
  });
