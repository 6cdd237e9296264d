import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { toDecimal } from '@florin/money';
import type { Context } from '#lib/context';
import { orThrow } from '#lib/refusal';
import { reconcile } from '#service/reconciliation/reconciliation.service';
import { importBankFile } from '#service/settlement/bank-files.service';
import { OPERATOR_IBAN, camt053File } from '#testing/camt-053';
import { OPERATOR_EUR_IBAN } from '#testing/live';
import { DAY, FIATS, type Sum } from './market';

const IBANS = { GBP: OPERATOR_IBAN, EUR: OPERATOR_EUR_IBAN };

/** The model of the operator's bank accounts. It counts what comes and goes, and reads no ledger. */
export class ModelBank {
  private readonly balances = { GBP: 0n, EUR: 0n };

  /** Crypto passes through no bank, so it is ignored. */
  receive({ coin, amount }: Sum) {
    if (coin === 'GBP' || coin === 'EUR') this.balances[coin] += amount;
  }

  pay({ coin, amount }: Sum) {
    this.receive({ coin, amount: -amount });
  }

  /** Sends Florin its closing balances, and reconciles as a live service would. */
  async reconcile(context: Context, today: number) {
    const env = {
      BANK_OUTBOX_DIR: 'unused',
      BANK_BIC: 'NWBKGB2L',
      BANK_IBANS: `GBP=${IBANS.GBP},EUR=${IBANS.EUR}`,
    };
    const live = { ...context, config: { ...context.config, sandbox: undefined, env } };
    const day = new Date(today * DAY).toISOString().slice(0, 10);
    const file = camt053File(
      FIATS.map(coin => [
        [],
        { iban: IBANS[coin], day, closing: toDecimal(this.balances[coin], coin) },
      ]),
    );
    orThrow(await importBankFile(live, Readable.from([Buffer.from(file)])));
    for (const { currency, difference } of (await reconcile(live)).items)
      assert.ok(difference === '0.00', `The model's bank differs by ${difference} ${currency}`);
  }
}
