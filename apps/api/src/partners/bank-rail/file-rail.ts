import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BankRail } from './bank-rail';
import { writePain001, type Debtor } from './pain-001';

/** Leaves ISO 20022 payment files in a folder, from which the operator's bank collects them. */
export const fileRail = (outbox: string, debtor: Debtor): BankRail => ({
  carries: currency => currency in debtor.ibans,
  holds: account =>
    account.length >= 8 && Object.values(debtor.ibans).some(iban => iban.endsWith(account)),

  // A file cannot ask another bank whose account this is.
  checkName: async () => ({ result: 'unavailable' }),

  async submit(batch) {
    // The file takes its name only once it is whole and on disk, so half of one is never collected.
    const draft = join(outbox, `.${randomUUID()}.draft`);
    await mkdir(outbox, { recursive: true });
    await writeFile(draft, writePain001(batch, debtor), { flush: true, mode: 0o640 });
    await rename(draft, join(outbox, `${batch.id}.xml`));
    const folder = await open(outbox);
    await folder.sync().finally(() => folder.close());
  },
});
