// Has a new embedded database start from a copy that prepare.ts saved, as `initdb` takes five
// seconds. This is JavaScript so that a spawned Florin can load it without a compiler.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

const create = PGlite.create.bind(PGlite);
const load = name => new Blob([readFileSync(join(process.env.TEST_PREPARED, name))]);

// The usual 128 MB takes a third of a second to set up, and a test's data fits in far less.
const startParams = [...PGlite.defaultStartParams, '-c', 'shared_buffers=32MB'];

// Florin gives no folder for a database in memory, and no options when it creates one on disk.
PGlite.create = (folder, options) => {
  if (!folder) return create({ loadDataDir: load('migrated.tar'), startParams });
  return create(folder, options ?? { loadDataDir: load('blank.tar'), startParams });
};
