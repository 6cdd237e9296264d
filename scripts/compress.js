// Writes a gzipped twin of each built file, which the API serves to browsers that accept it.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const folder = process.argv[2];
for (const name of readdirSync(folder, { recursive: true })) {
  const file = join(folder, name);
  if (/\.(js|css|ttf)$/.test(name))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
