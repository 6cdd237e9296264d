import { checkReference } from '@florin/banking';
import { toMinor } from '@florin/money';
import { useState } from 'react';
import { useAmount } from '@/hooks/useAmount';
import type { RequestsParams } from '@/navigation/params/requests';
import { useUser } from '@/state/session.state';

/** The amount, currency and reference that a request and a split both start with. */
export function useBill(given: RequestsParams['NewSplit'] = {}) {
  const { homeCurrency } = useUser();
  const [currency, setCurrency] = useState(given.asset ?? homeCurrency);
  const amount = useAmount(currency, given.amount ? toMinor(given.amount, currency) : undefined);
  const [text, setText] = useState(given.reference ?? '');
  const reference = checkReference('florin', text);

  return {
    amount,
    setCurrency,
    reference: { text, setText, error: reference.isErr() ? reference.error.message : undefined },
    /** As the API takes it. Undefined until it is complete. */
    body:
      amount.decimal && reference.isOk()
        ? { amount: amount.decimal, currency, reference: reference.value }
        : undefined,
  };
}

export type Bill = ReturnType<typeof useBill>;
