import { setImmediate } from 'node:timers/promises';
import type { SanctionsList } from '@florin/contract';
import type { SanctionsMatch } from '@florin/database';
import { perContext, type Context } from '#lib/context';
import { orMalformed } from '#lib/import-file';
import { FICTIONAL_LIST } from './fictional-list';
import { readSanctionsFile } from './list-file';
import { NameIndex } from './name-index';
import { findListSummary, findListedNames, replaceList } from './sanctions.repository';

const NAMES_BETWEEN_PAUSES = 500;

const cache = perContext((): { listId?: number; index?: Promise<NameIndex> } => ({}));

/** Called outside any transaction. With a date of birth, a namesake of another age is cleared. */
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

async function buildIndex({ db, config }: Context, listId: number) {
  const beforeAnyImport = config.sandbox ? FICTIONAL_LIST : [];
  const index = new NameIndex();
  for (const [at, listed] of (listId ? await findListedNames(db) : beforeAnyImport).entries()) {
    index.add(listed);
    if (at % NAMES_BETWEEN_PAUSES === 0) await setImmediate();
  }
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
