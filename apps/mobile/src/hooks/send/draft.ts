import { findForeignBank, isAbroad } from '@florin/banking';
import type { PayeeCheck, PreviewRequest } from '@florin/contract';
import { choosePaymentFee, isFiat, largestAffordable, toMinor, type Asset } from '@florin/money';
import { formatForEditing, readAmountText } from '@/hooks/useAmount';
import type { Prefill, Schedule } from '@/navigation/params/send';

/** What came with the payee: the values in their message or link, or of the last payment to them. */
export type PrefillValues = Omit<Prefill, 'to'>;

/** The recipient step's fields, before anyone is looked up. */
export interface RecipientInput {
  text: string;
  /** These override any found in the text. */
  name?: string;
  town?: string;
  /** What came with a payee who was picked rather than typed. */
  prefill?: PrefillValues;
  /** Errors are shown only once this is set, so not while the user is still typing. */
  submitted?: boolean;
}

/**
 * A payment while it is being written. The sender's own choices are kept apart from the prefill, which
 * only fills what they leave open. A new prefill therefore replaces all of the one before it.
 */
export interface DraftState {
  recipient: RecipientInput;
  payee?: PayeeCheck;
  prefill: PrefillValues;
  currency: Asset;
  amountIs: NonNullable<PreviewRequest['amountIs']>;
  amountText?: string;
  reference?: string;
  recipientCurrency?: Asset;
  schedule?: Schedule;
}

export type DraftAction =
  | { type: 'recipientEdited'; recipient: RecipientInput }
  | { type: 'payeeChosen'; payee: PayeeCheck; prefill: PrefillValues }
  | { type: 'amountTyped'; text: string }
  | { type: 'everythingChosen' }
  | { type: 'askedAmountChosen' }
  /** `text` is the figure on screen, which stays as it is. */
  | { type: 'currencyChosen'; currency: Asset; text: string }
  /** Another wallet pays, and the payee gets the same. */
  | { type: 'otherWalletChosen'; currency: Asset }
  | { type: 'sideFixed'; side: 'sent' | 'received'; text: string }
  | { type: 'recipientCurrencyChosen'; currency: Asset }
  | { type: 'scheduleChosen'; schedule: Schedule | undefined }
  | { type: 'referenceTyped'; reference: string };

export const createDraft = (currency: Asset, schedule?: Schedule): DraftState => ({
  recipient: { text: '' },
  prefill: {},
  currency,
  amountIs: 'sent',
  schedule,
});

export const staysInFlorin = ({ result, onFlorin }: PayeeCheck) =>
  result === 'florin' || !!onFlorin;

export const goesAbroad = (payee: PayeeCheck) => !staysInFlorin(payee) && isAbroad(payee.to);

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

const followsPrefill = ({ amountIs, amountText }: DraftState) =>
  amountIs !== 'everything' && amountText === undefined;

/** The wallet that pays. */
export const selectCurrency = (draft: DraftState) =>
  (followsPrefill(draft) && draft.prefill.currency) || draft.currency;

const selectAmountIs = (draft: DraftState) =>
  followsPrefill(draft) && draft.prefill.recipientGets ? 'received' : draft.amountIs;

function selectAsked({ amount, currency, recipientGets, recipientCurrency }: PrefillValues) {
  const [figure, asset] = recipientGets ? [recipientGets, recipientCurrency] : [amount, currency];
  return figure && asset ? { minor: toMinor(figure, asset), currency: asset } : undefined;
}

export function reduceDraft(draft: DraftState, action: DraftAction): DraftState {
  // A choice about the amount makes the wallet on screen the sender's own choice too.
  const currency = selectCurrency(draft);
  const side = selectAmountIs(draft);
  switch (action.type) {
    case 'recipientEdited':
      return { ...draft, recipient: action.recipient };
    case 'payeeChosen':
      return choosePayee(draft, action.payee, action.prefill);
    case 'amountTyped': {
      const amountIs = side === 'everything' ? 'sent' : side;
      return { ...draft, currency, amountIs, amountText: action.text };
    }
    case 'everythingChosen':
      return { ...draft, currency, amountIs: 'everything' };
    case 'askedAmountChosen':
      return { ...draft, amountIs: 'sent', amountText: undefined, recipientCurrency: undefined };
    case 'currencyChosen':
      return isOwedToPayee(draft) && isFiat(action.currency)
        ? payFrom(draft, action.currency)
        : { ...draft, currency: action.currency, amountIs: 'sent', amountText: action.text };
    case 'otherWalletChosen':
      return payFrom(draft, action.currency);
    case 'sideFixed':
      return { ...draft, currency, amountIs: action.side, amountText: action.text };
    case 'recipientCurrencyChosen': {
      const stopsConverting = action.currency === currency && draft.amountIs === 'received';
      const amountIs = stopsConverting ? 'sent' : draft.amountIs;
      return { ...draft, recipientCurrency: action.currency, amountIs };
    }
    case 'scheduleChosen':
      return { ...draft, schedule: action.schedule };
    case 'referenceTyped':
      return { ...draft, reference: action.reference };
  }
}

/** Whether the figure is what the payee must get, so that a change of wallet has to keep it. */
function isOwedToPayee(draft: DraftState) {
  const { canConvert, amountIs, amount, recipientCurrency } = selectPayment(draft);
  const isAsked = followsPrefill(draft) && amount.minor !== undefined;
  return canConvert && amount.asset === recipientCurrency && (isAsked || amountIs === 'received');
}

function payFrom(draft: DraftState, currency: Asset): DraftState {
  const { recipientCurrency, amount } = selectPayment(draft);
  return { ...draft, currency, recipientCurrency, amountIs: 'received', amountText: amount.text };
}

function choosePayee(draft: DraftState, payee: PayeeCheck, prefill: PrefillValues): DraftState {
  if (isSame(payee.to, draft.payee?.to) && isSame(prefill, draft.prefill))
    return { ...draft, payee };
  // A fixed receiving amount was in the last payee's currency.
  const wasReceived = draft.amountIs === 'received';
  return {
    ...draft,
    payee,
    prefill,
    amountIs: wasReceived ? 'sent' : draft.amountIs,
    amountText: (!wasReceived && draft.amountText) || undefined,
    reference: undefined,
    recipientCurrency: undefined,
  };
}

/** The payment as the screens show it. `balance` is that of the wallet that pays. */
export function selectPayment(draft: DraftState, balance = 0n) {
  const { payee, prefill } = draft;
  const amountIs = selectAmountIs(draft);
  const currency = selectCurrency(draft);
  const canConvert = !!payee && (!!payee.to.handle || goesAbroad(payee)) && isFiat(currency);
  const onlyCurrency = payee && findForeignBank(payee.to)?.currency;
  const wanted = onlyCurrency ?? draft.recipientCurrency ?? prefill.recipientCurrency;
  const recipientCurrency = canConvert && wanted && isFiat(wanted) ? wanted : currency;
  const asked = selectAsked(prefill);

  const isEverything = amountIs === 'everything';
  const feeKind = choosePaymentFee(!payee || staysInFlorin(payee), recipientCurrency !== currency);
  const text = isEverything
    ? formatForEditing(largestAffordable(feeKind, balance, currency), currency)
    : (draft.amountText ?? (asked ? formatForEditing(asked.minor, asked.currency) : ''));
  const amount = readAmountText(text, amountIs === 'received' ? recipientCurrency : currency);
  const hasAmount = isEverything || amount.minor !== undefined;

  const request: PreviewRequest | undefined =
    payee && hasAmount
      ? {
          to: payee.to,
          currency,
          recipientCurrency,
          amountIs,
          amount: isEverything ? undefined : amount.decimal,
          later: draft.schedule && true,
        }
      : undefined;

  return {
    payee,
    currency,
    recipientCurrency,
    canConvert,
    /** False where the account takes only one currency. */
    canChooseCurrency: canConvert && !onlyCurrency,
    amountIs,
    amount,
    hasAmount,
    reference: draft.reference ?? prefill.reference ?? '',
    /** What the payee asked for, while the amount differs from it. */
    asked: asked?.currency === amount.asset && asked.minor === amount.minor ? undefined : asked,
    schedule: draft.schedule,
    request,
  };
}
