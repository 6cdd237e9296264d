import { ukAccountOf } from '@florin/banking';
import type { PayeeCheck, PreviewRequest } from '@florin/contract';
import { isFiat, largestAffordable, toMinor, type Asset } from '@florin/money';
import { useState, type SetStateAction } from 'react';
import { useAmount } from '@/hooks/useAmount';
import { useWallet } from '@/hooks/useWallets';
import type { Prefill } from '@/navigation/params/send';

export type Wish = Omit<Prefill, 'to'>;

interface Choices {
  currency: Asset;
  amountIs: NonNullable<PreviewRequest['amountIs']>;
  reference: string;
  payee?: PayeeCheck;
  recipientCurrency?: Asset;
  /** What the payee's link or message asked for. */
  asked?: { minor: bigint; currency: Asset };
}

const goesAbroad = ({ result, to: { iban } }: PayeeCheck) =>
  result !== 'florin' && iban !== undefined && !ukAccountOf({ iban });

/** A payment while it is being written. Its steps share it, so going back loses nothing. */
export function useDraft(initialCurrency: Asset) {
  const [choices, setChoices] = useState<Choices>({
    currency: initialCurrency,
    amountIs: 'sent',
    reference: '',
  });
  const change = (changes: Partial<Choices>) => setChoices(now => ({ ...now, ...changes }));
  const { currency, payee, amountIs, asked } = choices;

  const canConvert = payee !== undefined && goesAbroad(payee) && isFiat(currency);
  const recipientCurrency = (canConvert && choices.recipientCurrency) || currency;
  const typed = useAmount(amountIs === 'received' ? recipientCurrency : currency);
  const wallet = useWallet(currency);
  const balance = wallet && toMinor(wallet.balance, currency);

  function sendEverything(to = payee) {
    const kind = !to || to.result === 'florin' ? 'inApp' : 'bank';
    typed.set(largestAffordable(kind, balance ?? 0n, currency), currency);
    change({ amountIs: 'everything' });
  }

  function sendExactly(minor: bigint, of: Asset) {
    typed.set(minor, of);
    change({ currency: of, amountIs: 'sent' });
  }

  const hasAmount = amountIs === 'everything' || typed.minor !== undefined;

  /** Says whether the payment now has an amount. One that the sender typed is never replaced. */
  function choosePayee(chosen: PayeeCheck, wish: Wish) {
    const asks =
      wish.amount && wish.currency
        ? { minor: toMinor(wish.amount, wish.currency), currency: wish.currency }
        : undefined;
    const isSame = JSON.stringify(chosen.to) === JSON.stringify(payee?.to);
    change({
      payee: chosen,
      asked: asks,
      reference: (isSame && choices.reference) || (wish.reference ?? ''),
      recipientCurrency: isSame ? choices.recipientCurrency : wish.recipientCurrency,
    });

    if (amountIs === 'everything') sendEverything(chosen);
    else if (amountIs === 'received' && !isSame) {
      // The figure was in the last payee's currency.
      typed.setText('');
      change({ amountIs: 'sent' });
      return false;
    } else if (!hasAmount && asks) sendExactly(asks.minor, asks.currency);
    else if (!hasAmount && wish.currency) change({ currency: wish.currency });
    return hasAmount || asks !== undefined;
  }

  const request: PreviewRequest | undefined =
    payee && hasAmount
      ? {
          to: payee.to,
          currency,
          recipientCurrency,
          amountIs,
          amount: amountIs === 'everything' ? undefined : typed.decimal,
        }
      : undefined;

  return {
    ...choices,
    recipientCurrency,
    canConvert,
    balance,
    hasAmount,
    request,
    /** Set only while the amount differs from it. */
    asked: asked?.currency === typed.asset && asked.minor === typed.minor ? undefined : asked,
    amount: {
      ...typed,
      setText(text: SetStateAction<string>) {
        typed.setText(text);
        if (amountIs === 'everything') change({ amountIs: 'sent' });
      },
    },
    choosePayee,
    sendEverything: () => sendEverything(),
    sendExactly,
    setReference: (reference: string) => change({ reference }),
    setCurrency: (to: Asset) => change({ currency: to, amountIs: 'sent' }),
    setRecipientCurrency: (to: Asset) =>
      change({
        recipientCurrency: to,
        ...(to === currency && amountIs === 'received' && { amountIs: 'sent' }),
      }),
    /** Keeps the figure as typed, and says which side of a conversion it is. */
    fix: (side: 'sent' | 'received') => change({ amountIs: side }),
  };
}

export type Draft = ReturnType<typeof useDraft>;
