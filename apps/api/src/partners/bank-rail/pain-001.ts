import { extractUkAccount, getAccountCountry } from '@florin/banking';
import { sum, toDecimal, type FiatAsset } from '@florin/money';
import anyAscii from 'any-ascii';
import { create } from 'xmlbuilder2';
import { londonDay } from '#lib/time/clock';
import type { Payee, RailBatch, RailPayment } from './bank-rail';
import { readPostalAddress, type PostalAddress } from './postal-address';

/** The operator, as its own bank knows it. */
export interface Debtor {
  name: string;
  address: PostalAddress;
  bic: string;
  ibans: Partial<Record<FiatAsset, string>>;
}

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09';

/** Payment schemes carry only basic Latin, so other letters are transliterated. */
const toSchemeText = (text = '', maxLength: number) =>
  anyAscii(text)
    .replace(/&/g, '+')
    .replace(/[^A-Za-z\d/?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trimEnd();

/** Only payments that cross a border carry addresses. SEPA allows a name 70 characters, not 140. */
const buildParty = (name: string, rail?: RailPayment['rail'], address?: PostalAddress | null) => ({
  Nm: toSchemeText(name, rail && rail !== 'sepa' ? 140 : 70) || 'NOTPROVIDED',
  ...(address && rail !== 'faster_payments' && { PstlAdr: buildAddress(address) }),
});

function buildAddress({ town, country, street }: PostalAddress) {
  const [TwnNm, AdrLine] = [toSchemeText(town, 35), toSchemeText(street, 70)];
  return { ...(TwnNm && { TwnNm }), Ctry: country, ...(AdrLine && { AdrLine }) };
}

const controlSum = (payments: RailPayment[]) =>
  toDecimal(sum(payments.map(({ amount }) => amount)), 'GBP');

/** Groups payments into one instruction (`PmtInf`) for each rail and currency, keyed by its id. */
export function groupIntoInstructions<T extends RailPayment>(fileId: string, payments: T[]) {
  const groups = new Map<string, [T, ...T[]]>();
  for (const payment of payments) {
    const key = `${payment.rail} ${payment.currency}`;
    if (!groups.get(key)?.push(payment)) groups.set(key, [payment]);
  }
  return new Map([...groups.values()].map((group, index) => [`${fileId}-${index + 1}`, group]));
}

/** Writes a pain.001 payment file. The same batch always gives the same bytes. */
export function writePain001(batch: RailBatch, debtor: Debtor): string {
  const Document = {
    '@xmlns': NAMESPACE,
    CstmrCdtTrfInitn: {
      GrpHdr: {
        MsgId: batch.id,
        CreDtTm: batch.createdAt.toISOString(),
        NbOfTxs: batch.payments.length,
        CtrlSum: controlSum(batch.payments),
        InitgPty: buildParty(debtor.name),
      },
      PmtInf: [...groupIntoInstructions(batch.id, batch.payments)].map(([id, payments]) =>
        buildInstruction(id, batch.createdAt, payments, debtor),
      ),
    },
  };
  return create({ version: '1.0', encoding: 'UTF-8' }, { Document }).end({ prettyPrint: true });
}

function buildInstruction(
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
    Dbtr: buildParty(debtor.name, rail, debtor.address),
    DbtrAcct: { Id: { IBAN: iban }, Ccy: currency },
    DbtrAgt: { FinInstnId: { BICFI: debtor.bic } },
    // Abroad the operator bears the banks' charges, so that the payee gets what was promised.
    ChrgBr: rail === 'international' ? 'DEBT' : 'SLEV',
    CdtTrfTxInf: payments.map(buildTransaction),
  };
}

/** How the payee's bank and account are named. An IBAN names both, but not on Faster Payments. */
function identifyAccount(
  payee: Payee,
  rail: RailPayment['rail'],
): { bank?: object; account: object } {
  const details = (rail === 'faster_payments' && extractUkAccount(payee)) || payee;
  if ('iban' in details) return { account: { IBAN: details.iban } };
  const account = { Othr: { Id: details.accountNumber } };
  if ('bic' in details) return { bank: { BICFI: details.bic }, account };
  const [Cd, MmbId] =
    'sortCode' in details
      ? ['GBDSC', details.sortCode]
      : 'bsb' in details
        ? ['AUBSB', details.bsb]
        : ['USABA', details.routingNumber];
  return { bank: { ClrSysMmbId: { ClrSysId: { Cd }, MmbId } }, account };
}

function buildTransaction({ payee, rail, payerAddress, ...payment }: RailPayment) {
  const { bank, account } = identifyAccount(payee, rail);
  return {
    PmtId: { EndToEndId: payment.endToEndId },
    Amt: {
      InstdAmt: { '@Ccy': payment.currency, '#': toDecimal(payment.amount, payment.currency) },
    },
    UltmtDbtr: buildParty(payment.payerName, rail, payerAddress && readPostalAddress(payerAddress)),
    ...(bank && { CdtrAgt: { FinInstnId: bank } }),
    Cdtr: buildParty(payee.name, rail, {
      town: 'town' in payee ? payee.town : undefined,
      country: getAccountCountry(payee),
    }),
    CdtrAcct: { Id: account },
    // Escaped twice, because xmlbuilder2 decodes entities once and then leaves anything that looks
    // like an entity unescaped.
    ...(payment.reference && { RmtInf: { Ustrd: payment.reference.replace(/&/g, '&amp;amp;') } }),
  };
}
