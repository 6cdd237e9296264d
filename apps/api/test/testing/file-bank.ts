import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { toEndToEndId } from '#service/settlement/rail-ids';
import { OPERATOR_IBAN, type Line } from './camt-053';
import { succeed } from './client';
import type { TestApi } from './test-api';

/** Takes the payment files away, as a bank does, so that one written twice is seen twice. */
export const collectFiles = (outbox: string) =>
  readdirSync(outbox)
    .filter(name => name.endsWith('.xml'))
    .map(name => {
      renameSync(join(outbox, name), join(outbox, 'taken'));
      return readFileSync(join(outbox, 'taken'), 'utf8');
    });

/** Sends a sandbox's payments by file, as a live service would. */
export function useFileBank(api: TestApi) {
  const folder = mkdtempSync(join(tmpdir(), 'florin-outbox-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  /** A live process on the same database. */
  function liveProcess(outbox = join(folder, randomUUID())) {
    const env = {
      BANK_OUTBOX_DIR: outbox,
      BANK_BIC: 'NWBKGB2L',
      BANK_IBANS: `GBP=${OPERATOR_IBAN}`,
    };
    const config = { ...api.context.config, sandbox: undefined, env };
    return { context: { ...api.context, config }, outbox };
  }

  /** Moves the clock without letting the sandbox's rail take anything. */
  const wait = (seconds: number) => (api.context.clock.offsetMs += seconds * 1000);

  async function duePayment(
    to: object = { sortCode: '089999', accountNumber: '66374958' },
    currency = 'GBP',
  ) {
    const ada = await api.customer({ balances: { [currency]: '1000' } });
    const { id } = await succeed(ada.pay({ ...to, name: 'Zoë & Co' }, '200', { currency }));
    wait(16);
    const endToEndId = toEndToEndId(id);
    return {
      ada,
      id,
      endToEndId,
      debit: { amount: '200', mark: 'DBIT', endToEndId } as Line,
      state: async () => [
        (await succeed(ada.get(`/transfers/${id}`))).status,
        await ada.balance(currency),
      ],
    };
  }

  return { liveProcess, wait, duePayment };
}
