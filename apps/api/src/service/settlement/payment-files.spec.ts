import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { configuredRail } from '#partners/bank-rail/configured-rail';
import { collectFiles, useFileBank } from '#testing/file-bank';
import { useTestApi } from '#testing/test-api';
import { dispatchPayments } from './dispatch.service';

const { liveProcess, wait, duePayment } = useFileBank(useTestApi());

const draftsIn = (outbox: string) => readdirSync(join(outbox, '.drafts'));

/** A process that does something else just before or after one step of the hand-over. */
function interrupted(step: 'stage' | 'release', when: string, meanwhile: () => Promise<unknown>) {
  const process = liveProcess();
  const rail = configuredRail(process.context)!;
  const work: any = rail[step];
  vi.spyOn(rail, step).mockImplementationOnce(async (...args) => {
    if (when === 'before') await meanwhile();
    const result = await work(...args);
    if (when === 'after') await meanwhile();
    return result;
  });
  return process;
}

/** Another process takes over once the lease has run out. Gives all that the bank gets. */
async function takeOver(outbox: string) {
  const earlier = collectFiles(outbox);
  wait(61);
  await dispatchPayments(liveProcess(outbox).context);
  return [...earlier, ...collectFiles(outbox)];
}

const MOMENTS = [
  ['after', 'stage'],
  ['before', 'release'],
  ['after', 'release'],
] as const;

it('writes a file once, however many processes dispatch', async () => {
  const { endToEndId, state } = await duePayment();
  const { context, outbox } = liveProcess();
  await Promise.all([dispatchPayments(context), dispatchPayments(liveProcess(outbox).context)]);
  expect(readdirSync(outbox).sort()).toEqual(['.drafts', expect.stringMatching(/^\w{32}\.xml$/)]);

  const files = await takeOver(outbox);
  expect(files).toEqual([expect.stringContaining(endToEndId)]);
  expect(files[0]).toContain('<Nm>Zoe + Co</Nm>');
  expect(await state()).toEqual(['pending', '799.00']);
});

it.each(MOMENTS)('gives the bank one file when a process dies %s %s', async (when, step) => {
  const { endToEndId } = await duePayment();
  const { context, outbox } = interrupted(step, when, () => Promise.reject(new Error('crash')));
  await expect(dispatchPayments(context)).rejects.toThrow('crash');

  expect(await takeOver(outbox)).toEqual([expect.stringContaining(endToEndId)]);
  expect(draftsIn(outbox)).toEqual([]);
});

it.each(MOMENTS)('gives the bank one file when a process stalls %s %s', async (when, step) => {
  const { endToEndId } = await duePayment();
  let files: string[] = [];
  const { context, outbox } = interrupted(step, when, async () => (files = await takeOver(outbox)));
  await dispatchPayments(context);

  expect([...files, ...collectFiles(outbox)]).toEqual([expect.stringContaining(endToEndId)]);
  expect(draftsIn(outbox)).toEqual([]);
});

it('does not take a missing outbox for a file that has gone', async () => {
  const { endToEndId } = await duePayment();
  const { context, outbox } = interrupted('release', 'before', () => Promise.reject(new Error()));
  await expect(dispatchPayments(context)).rejects.toThrow();
  wait(61);
  await expect(dispatchPayments(liveProcess().context)).rejects.toThrow('ENOENT');

  expect(await takeOver(outbox)).toEqual([expect.stringContaining(endToEndId)]);
});

it('waits out an outbox that cannot be written', async () => {
  const { endToEndId } = await duePayment();
  const { context, outbox } = liveProcess();
  writeFileSync(outbox, '');
  await expect(dispatchPayments(context)).rejects.toThrow();
  rmSync(outbox);
  wait(61);
  await dispatchPayments(context);
  expect(collectFiles(outbox)).toEqual([expect.stringContaining(endToEndId)]);
});

it('counts its attempts, and waits twice as long after each, up to ten minutes', async () => {
  await duePayment();
  const { context, outbox } = liveProcess();
  writeFileSync(outbox, '');
  for (const [before, seconds] of [20, 40, 80, 160, 320, 600, 600].entries()) {
    await expect(dispatchPayments(context)).rejects.toThrow();
    wait(seconds - 10);
    await dispatchPayments(context);
    const waiting = context.db.selectFrom('railBatches').where('submitAt', 'is not', null);
    expect(await waiting.select('attempts').execute()).toEqual([{ attempts: before + 1 }]);
    wait(10);
  }
  rmSync(outbox);
  await dispatchPayments(context);
  expect(collectFiles(outbox)).toEqual([expect.stringMatching(/<EndToEndId>\w{31}</)]);
});

it('leaves out, and refunds, a currency that the operator has no account in', async () => {
  const { state } = await duePayment({ iban: 'DE89370400440532013000' }, 'EUR');
  await dispatchPayments(liveProcess().context);
  expect(await state()).toEqual(['failed', '1000.00']);
});
