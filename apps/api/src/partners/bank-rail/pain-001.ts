import { ukAccountOf } from '@florin/banking';
import { sum, toDecimal, type FiatAsset } from '@florin/money';
import anyAscii from 'any-ascii';
import { create } from 'xmlbuilder2';
import { londonDay } from '#lib/clock';
import type { RailBatch, RailPayment } from './bank-rail';

/** The operator, as its own bank knows it. */
export interface Debtor {
  name: string;
  bic: string;
  ibans: Partial<Record<FiatAsset, string>>;
}

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09';

/** The schemes carry only basic Latin, so a name in any other letters is transliterated. */
const party = (name: string) => ({
  Nm:
    anyAscii(name)
      .replace(/&/g, '+')
      .replace(/[^A-Za-z\d/?:().,'+-]+/g, ' ')
      .trim()
      .slice(0, 140) || 'NOTPROVIDED',
});

const controlSum = (payments: RailPayment[]) =>
  toDecimal(sum(payments.map(({ amount }) => amount)), 'GBP');

/** A customer credit transfer initiation. The same batch always gives the same bytes. */
export function writePain001(batch: RailBatch, debtor: Debtor): string {
  const groups = new Map<string, [RailPayment, ...RailPayment[]]>();
  for (const payment of batch.payments) {
    const key = `${payment.rail} ${payment.currency}`;
    if (!groups.get(key)?.push(payment)) groups.set(key, [payment]);
  }
  const Document = {
    '@xmlns': NAMESPACE,
    CstmrCdtTrfInitn: {
      GrpHdr: {
        MsgId: batch.id,
        CreDtTm: batch.createdAt.toISOString(),
        NbOfTxs: batch.payments.length,
        CtrlSum: controlSum(batch.payments),
        InitgPty: party(debtor.name),
      },
      PmtInf: [...groups.values()].map((payments, index) =>
        instruction(`${batch.id}-${index + 1}`, batch.createdAt, payments, debtor),
      ),
    },
  };
  return create({ version: '1.0', encoding: 'UTF-8' }, { Document }).end({ prettyPrint: true });
}

function instruction(
  id: string,
  createdAt: Date,
  payments: [RailPayment, ...RailPayment[]],
  debtor: Debtor,
) {
  const [{ rail, currency }] = payments;
  const iban = debtor.ibans[currency];
  if (!iban) throw new Error(`BANK_IBANS has no ${currency} account to pay from`);
  return {
    PmtInfId: id,
    PmtMtd: 'TRF',
    // Each payment gets its own line on the statement, which is what settles it.
    BtchBookg: 'false',
    NbOfTxs: payments.length,
    CtrlSum: controlSum(payments),
    ...(rail === 'sepa' && { PmtTpInf: { SvcLvl: { Cd: 'SEPA' } } }),
    ...(rail === 'faster_payments' && { PmtTpInf: { SvcLvl: { Cd: 'URNS' } } }),
    ReqdExctnDt: { Dt: londonDay(createdAt) },
    Dbtr: party(debtor.name),
    DbtrAcct: { Id: { IBAN: iban }, Ccy: currency },
    DbtrAgt: { FinInstnId: { BICFI: debtor.bic } },
    // Abroad the operator bears the banks' charges, so that the payee gets what was promised.
    ChrgBr: rail === 'international' ? 'DEBT' : 'SLEV',
    CdtTrfTxInf: payments.map(transaction),
  };
}

function transaction({ payee, rail, ...payment }: RailPayment) {
  const account = rail === 'faster_payments' ? ukAccountOf(payee) : undefined;
  return {
    PmtId: { EndToEndId: payment.endToEndId },
    Amt: {
      InstdAmt: { '@Ccy': payment.currency, '#': toDecimal(payment.amount, payment.currency) },
    },
    UltmtDbtr: party(payment.payerName),
    ...(account && {
      CdtrAgt: {
        FinInstnId: { ClrSysMmbId: { ClrSysId: { Cd: 'GBDSC' }, MmbId: account.sortCode } },
      },
    }),
    Cdtr: party(payee.name),
    CdtrAcct: {
      Id:
        'iban' in payee && !account
          ? { IBAN: payee.iban }
          : { Othr: { Id: account?.accountNumber } },
    },
    // xmlbuilder2 decodes entities once, then writes whatever looks like one as it stands.
    ...(payment.reference && { RmtInf: { Ustrd: payment.reference.replace(/&/g, '&amp;amp;') } }),
  };
}
