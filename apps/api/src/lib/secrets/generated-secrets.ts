import fs from 'node:fs';
import { join } from 'node:path';
import { IN_MEMORY } from '@florin/database';
import { newSecret } from './crypto';

export interface GeneratedSecrets {
  secretKey: string;
  sandboxKey: string;
  reviewerPassword: string;
}

/** The sandbox's secrets, made at the first start and kept in the data folder. */
export function loadGeneratedSecrets(dataDir: string): GeneratedSecrets {
  const fresh = {
    secretKey: newSecret(),
    sandboxKey: newSecret(18),
    reviewerPassword: newSecret(12),
  };
  if (dataDir === IN_MEMORY) return fresh;
  const file = join(dataDir, 'secrets.json');
  if (!fs.existsSync(file)) publish(dataDir, file, JSON.stringify(fresh, null, 2));
  return JSON.parse(fs.readFileSync(file, 'utf8')) as GeneratedSecrets;
}

/**
 * Writes the file through a hard link, which is atomic and never overwrites, so processes that
 * start together all read the same secrets.
 */
function publish(dataDir: string, file: string, content: string) {
  const draft = `${file}.${process.pid}`;
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.writeFileSync(draft, content, { mode: 0o600, flush: true });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (!fs.existsSync(file)) throw error;
  } finally {
    fs.rmSync(draft);
  }
}
