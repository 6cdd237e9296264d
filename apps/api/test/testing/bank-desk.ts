import { randomUUID } from 'node:crypto';
import { dispatchPayments } from '#service/settlement/dispatch.service';
import { camt053, type Line } from './camt-053';
import { succeed, type Customer } from './client';
import { collectFiles, useFileBank } from './file-bank';
import type { TestApi } from './test-api';

export const PAYER_IBAN = 'GB33BUKB20201555555555';
export const BUSINESS = {
  sortCode: '990000',
  accountNumber: '10000001',
  name: 'Example Payments Ltd',
};
export const note = 'Checked';

/** What a reviewer does with statements, bank exceptions and corrections. */
export function useBankDesk(api: TestApi, getReviewer: () => Customer) {
  const { liveProcess, duePayment, wait } = useFileBank(api);
  const upload = (xml: string) => succeed(getReviewer().post('/admin/bank-statements', xml));
  const book = (line: Line) => upload(camt053([{ bankReference: randomUUID(), ...line }]));
  const listOpen = async (who = getReviewer()) =>
    (await succeed(who.get('/admin/bank-exceptions?limit=200'))).items;
  const findOpen = async (amount: string) =>
    (await listOpen()).findLast((item: any) => item.amount === amount);
  const readPounds = async () =>
    (await succeed(getReviewer().get('/admin/reconciliation'))).items.find(
      item => item.currency === 'GBP',
    );
  const readCode = async (reply: Promise<any>) => (await reply).body.code;
  const decide = (who: Customer, { id }: any, verdict = 'approve') =>
    who.post(`/admin/corrections/${id}/${verdict}`, {});
  const resolve = ({ id }: any, action: string, handle?: string) =>
    getReviewer().post(`/admin/bank-exceptions/${id}/resolve`, { action, note, handle });
  const proposeReturn = ({ id }: any, to?: object) =>
    getReviewer().post(`/admin/bank-exceptions/${id}/return`, { note, to });

  async function strayCredit(amount: string, more: Partial<Line> = { payerIban: PAYER_IBAN }) {
    await book({ amount, payer: 'Nora Quill', ...more });
    return findOpen(amount);
  }

  /** Hands the due batches to a live bank, and returns their files. */
  async function sendFiles() {
    const { context, outbox } = liveProcess();
    await dispatchPayments(context);
    await dispatchPayments(context);
    return collectFiles(outbox);
  }

  return {
    upload,
    book,
    listOpen,
    findOpen,
    readPounds,
    readCode,
    decide,
    resolve,
    proposeReturn,
    strayCredit,
    sendFiles,
    duePayment,
    wait,
  };
}
