import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BankRail } from './bank-rail';
import { writePain001, type Debtor } from './pain-001';

/** Leaves ISO 20022 payment files in a folder, from which the operator's bank collects them. */
export function fileRail(outbox: string, debtor: Debtor): BankRail {
  const drafts = join(outbox, '.drafts');
  return {
    accounts: debtor.ibans,
    carries: currency => currency in debtor.ibans,
    findAccount: written =>
      Object.values(debtor.ibans).find(iban => written.length >= 8 && iban.endsWith(written)),

    // Payment files offer no way to check a name with the payee's bank.
    checkName: async () => ({ result: 'unavailable' }),

    async stage(batch) {
      const draft = `${batch.id}.${randomUUID()}`;
      await mkdir(drafts, { recursive: true });
      await writeFile(join(drafts, draft), writePain001(batch, debtor), {
        flush: true,
        mode: 0o640,
      });
      await flush(drafts, outbox);
      return draft;
    },

    // The rename is atomic and happens once, so a missing draft has already gone to the bank.
    async release(batchId, draft) {
      const written = (await readdir(drafts)).filter(name => name.startsWith(batchId));
      if (written.includes(draft))
        await rename(join(drafts, draft), join(outbox, `${batchId}.xml`));
      await flush(outbox, drafts);
      for (const name of written) await rm(join(drafts, name), { force: true });
    },
  };
}

/** Syncs folders to disk. Until then, a power cut can lose a new or renamed file. */
async function flush(...folders: string[]) {
  for (const path of folders) {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}
