import { Readable } from 'node:stream';
import type { Page } from '@florin/contract';
import type { Row } from '@florin/database';
import type { ResultAsync } from 'neverthrow';
import type { Context } from '#lib/context';
import { downloadBatches, paced } from '#lib/concurrency/long-work';
import { orThrow, type Outcome, type Refusal } from '#lib/refusal';
import { listTransactions } from '#service/activity/activity.service';
import type { Caller } from '#service/auth/sessions.service';
import { describeUser } from '#service/auth/users.service';
import { listBankAccounts } from '#service/bank-accounts/bank-accounts.service';
import { listBlockedPeople } from '#service/blocks/blocks.service';
import { readCard } from '#service/cards/cards.service';
import { listDirectDebits } from '#service/direct-debits/direct-debits.service';
import { listHoldings } from '#service/holdings/holdings.service';
import { readVerifiedDetails } from '#service/kyc/details-change.service';
import { listChecks } from '#service/kyc/kyc.service';
import { listApplications } from '#service/lending/applications.service';
import { listNotifications } from '#service/notifications/notifications.service';
import { listRequests } from '#service/requests/requests.service';
import { listSplitTotals } from '#service/requests/splits.service';
import { listStandingOrders } from '#service/standing-orders/standing-orders.service';
import { listCasesInFull } from '#service/support/support.service';
import { presentTransfer } from '#service/transfers/transfer-view';
import { listWallets } from '#service/wallets/wallets.service';
import {
  findDevices,
  findMessages,
  findOfferActivity,
  findPayments,
  findSavedPayees,
} from './export.repository';

const BATCH_SIZE = 250;

type Batches = AsyncIterable<unknown[]> | unknown[][];
type ReadPage = (page: {
  limit: number;
  cursor?: string;
}) => Promise<Outcome<Page<unknown>>> | ResultAsync<Page<unknown>, Refusal>;

/**
 * One JSON file, sent as it is read. Checks and payments go through the same views as the
 * customer's screens, which hold no reviewer's note, flag's rule or screening match.
 */
export const exportData = (context: Context, caller: Caller) =>
  Readable.from(writeFile(context, caller), { objectMode: false });

async function* writeFile(context: Context, caller: Caller) {
  const { db, clock } = context;
  const { id } = caller;
  const summary = {
    exportedAt: clock.now(),
    account: await describeUser(db, caller),
    verifiedDetails: (await readVerifiedDetails(db, id)) ?? null,
    identityChecks: await listChecks(db, id),
    devices: await findDevices(db, id),
    wallets: (await listWallets(context, id, caller.homeCurrency)).items,
    bankAccounts: (await listBankAccounts(context, id)).items,
    card: (await readCard(context, id)).card,
    holdings: (await listHoldings(db, id)).items,
    savedPayees: await findSavedPayees(db, id),
  };
  // The object is left open for the lists that follow.
  yield JSON.stringify(summary, null, 2).slice(0, -'\n}'.length);
  yield* writeList(
    'transactions',
    readPages(page => listTransactions(context, id, page)),
  );
  yield* writeList('payments', readPayments(context, id));
  yield* writeList('paymentMessages', [await findMessages(db, id)]);
  yield* writeList(
    'requests',
    readPages(page => listRequests(context, id, page)),
  );
  yield* writeList('splits', [await listSplitTotals(db, id)]);
  yield* writeList(
    'blockedPeople',
    readPages(page => listBlockedPeople(context, id, page)),
  );
  yield* writeList(
    'cases',
    readPages(page => listCasesInFull(context, id, page)),
  );
  yield* writeList(
    'standingOrders',
    readPages(page => listStandingOrders(context, id, page)),
  );
  yield* writeList(
    'directDebits',
    readPages(page => listDirectDebits(context, id, page)),
  );
  yield* writeList(
    'applications',
    readPages(page => listApplications(context, id, page)),
  );
  yield* writeList('marketplace', [await findOfferActivity(db, id)]);
  yield* writeList(
    'notifications',
    readPages(page => listNotifications(context, id, page)),
  );
  yield '\n}\n';
}

async function* writeList(name: string, batches: Batches) {
  yield `,\n  "${name}": [`;
  let separator = '';
  for await (const batch of batches) {
    let text = '';
    for await (const item of paced(batch)) {
      text += `${separator}\n    ${JSON.stringify(item)}`;
      separator = ',';
    }
    if (text) yield text;
  }
  yield '\n  ]';
}

async function* readPages(read: ReadPage) {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = orThrow(await read({ limit: BATCH_SIZE, cursor }));
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

async function* readPayments({ db, clock }: Context, userId: string) {
  const read = (last?: Row<'transfers'>) => findPayments(db, userId, BATCH_SIZE, last);
  for await (const payments of downloadBatches(BATCH_SIZE, read))
    yield payments.map(payment => presentTransfer(payment, clock.now()));
}
