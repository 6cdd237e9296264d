import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PGlite } from '@electric-sql/pglite';
import { IN_MEMORY, connect, migrate } from '@florin/database';

/**
 * Does once what every start of Florin would repeat: compiling, `initdb` and the migrations. The
 * results go in the folder that `TEST_PREPARED` names, until the returned function removes it.
 */
export async function prepareFlorin(root: string) {
  const api = join(root, 'apps/api');
  // Beside `dist`, so that the bundle finds the web build and the packages that it leaves out.
  const folder = await mkdtemp(join(api, '.prepared-'));
  await promisify(execFile)(process.execPath, ['bundle.js', folder], { cwd: api });
  await saveClusters(folder);
  process.env.TEST_PREPARED = folder;
  return () => rm(folder, { recursive: true });
}

/** Saves the embedded database as `initdb` leaves it, and again after the migrations. */
async function saveClusters(folder: string) {
  const { create } = PGlite;
  const pglite = await PGlite.create();
  const save = async (name: string) => {
    await pglite.exec('checkpoint');
    await writeFile(join(folder, name), (await pglite.dumpDataDir('none')).stream());
  };
  // The templates are two thirds of the files, and nothing is made from them.
  await pglite.exec('update pg_database set datistemplate = false');
  for (const name of ['template0', 'template1']) await pglite.exec(`drop database ${name}`);
  await save('blank.tar');

  PGlite.create = (async () => pglite) as typeof create;
  const { db, close } = await connect({ dataDir: IN_MEMORY });
  PGlite.create = create;
  await migrate(db);
  await save('migrated.tar');
  await close();
}
