import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BankRail } from './bank-rail';
import { writePain001, type Debtor } from './pain-001';

/** Leaves ISO 20022 payment files in a folder, from which the operator's bank collects them. */
export function fileRail(outbox: string, debtor: Debtor): BankRail {
  const drafts = join(outbox, '.drafts');
  return {
    carries: currency => currency in debtor.ibans,
    holds: account =>
      account.length >= 8 && Object.values(debtor.ibans).some(iban => iban.endsWith(account)),

    // A file cannot ask another bank whose account this is.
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

    // A file can be renamed only once, so a draft that is not there has gone to the bank.
    async release(batchId, draft) {
      const written = (await readdir(drafts)).filter(name => name.startsWith(batchId));
      if (written.includes(draft))
        await rename(join(drafts, draft), join(outbox, `${batchId}.xml`));
      await flush(outbox, drafts);
      for (const name of written) await rm(join(drafts, name), { force: true });
    },
  };
}

/** A file's name survives a power cut only once its folder is on disk. */
async function flush(...folders: string[]) {
  for (const path of folders) {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}
