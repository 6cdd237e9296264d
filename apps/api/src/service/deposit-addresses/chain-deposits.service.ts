import type { ChainDeposit } from '@florin/contract';
import { formatMoney } from '@florin/money';
import { err, ok } from 'neverthrow';
import type { Context } from '#lib/context';
import { readAmount, refuse, type Outcome } from '#lib/refusal';
import { inTransaction, lockUsers } from '#lib/database/transaction';
import { post } from '#service/ledger/ledger.service';
import { credit, debitHouse } from '#service/ledger/legs';
import { notify } from '#service/notifications/notifications.service';
import { CHAINS } from './chains';
import { findDeposit, insertDeposit, recordAddress } from './deposit-addresses.repository';
import { findAddressOwner } from './deposit-addresses.service';

/** Explorers write the same hash in either case, with or without `0x`. */
function normaliseTxid(text: string) {
  const txid = text.trim();
  return /^(?:0x)?([\da-f]+)$/i.exec(txid)?.[1]?.toLowerCase() ?? txid;
}

const present = (transactionId: string) => ({
  id: transactionId,
  status: 'completed',
  transactionId,
});

const refuseReusedTxid = () =>
  refuse('already_exists', 'That txid was already credited, as a different deposit.');

/**
 * Credits play coins as if they had arrived on a test network. A repeat returns the first result.
 */
export async function depositPlayCoins(context: Context, request: ChainDeposit) {
  const { asset } = request;
  const chain = CHAINS[asset];
  const parsed = readAmount(request.amount, asset);
  if (parsed.isErr()) return err(parsed.error);
  const money = { asset, amount: parsed.value };

  const { readAddress } = await import('./address-formats');
  const address = readAddress(chain, request.address, 'test');
  if (!address) return refuse('invalid_recipient', `That is not a test address for ${asset}.`);
  const userId = await findAddressOwner(context, chain, address);
  if (!userId) return refuse('recipient_not_found', `No customer has that ${asset} address.`);

  const txid = normaliseTxid(request.txid);
  return inTransaction(context.db, async (tx): Promise<Outcome<ReturnType<typeof present>>> => {
    await lockUsers(tx, [userId]);
    const earlier = await findDeposit(tx, chain, txid);
    if (earlier) {
      const isRepeat =
        earlier.address === address && earlier.asset === asset && earlier.amount === money.amount;
      return isRepeat ? ok(present(earlier.transactionId)) : refuseReusedTxid();
    }

    const posted = await post(context, tx, [
      debitHouse('clearing', money),
      credit(userId, money, { type: 'deposit', counterparty: 'Play coins' }),
    ]);
    if (posted.isErr()) return err(posted.error);
    const { transactionId } = posted.value;
    await recordAddress(tx, { chain, address, userId });
    // The lock covers only this customer, so a deposit to another may have just used the txid.
    if (!(await insertDeposit(tx, { chain, txid, address, ...money, transactionId })))
      return refuseReusedTxid();

    await notify(context, tx, [
      {
        userId,
        type: 'deposit_received',
        title: `You received ${formatMoney(money.amount, asset)}`,
        body: 'Play coins arrived at your deposit address.',
        subject: { kind: 'transaction', id: transactionId },
      },
    ]);
    return ok(present(transactionId));
  });
}
