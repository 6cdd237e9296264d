import type { NewSplit } from '@florin/contract';
import { splitByAmounts, splitEqually } from '@florin/money';
import { useRef, useState } from 'react';
import { readAmountText } from '@/hooks/useAmount';
import type { Bill } from './useBill';

/** Someone who shares a bill. Without a handle, they get a link. */
export interface Sharer {
  name: string;
  handle?: string;
}

/** Who shares a bill, and how. The API divides it with the same functions. */
export function useShares(bill: Bill) {
  const [entries, setEntries] = useState<(Sharer & { key: number; text: string })[]>([]);
  const [method, setMethod] = useState<'equal' | 'amounts'>('equal');
  const [includeSelf, setIncludeSelf] = useState(true);
  const nextKey = useRef(0);
  const { asset, minor: total } = bill.amount;

  const people = entries.map(({ key, name, handle, text }) => ({
    key,
    name,
    handle,
    amount: readAmountText(text, asset),
    setText: (typed: string) =>
      setEntries(all => all.map(each => (each.key === key ? { ...each, text: typed } : each))),
    remove: () => setEntries(all => all.filter(each => each.key !== key)),
  }));

  function divide() {
    if (!total || people.length === 0) return undefined;
    const whole = { total, asset, includeSelf };
    const amounts = people.map(({ amount }) => amount.minor ?? 0n);
    return method === 'equal' ? splitEqually(whole, people.length) : splitByAmounts(whole, amounts);
  }
  const divided = divide();
  const isComplete = method === 'equal' || people.every(({ amount }) => amount.minor);

  const body: NewSplit | undefined =
    bill.body && divided?.isOk() && isComplete
      ? {
          ...bill.body,
          includeSelf,
          shares: people.map(({ handle, name, amount }) => ({
            ...(handle ? { handle } : { name }),
            amount: method === 'amounts' ? amount.decimal : undefined,
          })),
        }
      : undefined;

  return {
    people,
    add(person: Sharer) {
      const key = nextKey.current++;
      const isRepeat = (each: Sharer) => !!person.handle && each.handle === person.handle;
      setEntries(all => (all.some(isRepeat) ? all : [...all, { ...person, key, text: '' }]));
    },
    method,
    setMethod,
    includeSelf,
    setIncludeSelf,
    amounts: divided?.unwrapOr(undefined),
    problem: divided?.isErr() ? divided.error.message : undefined,
    body,
  };
}

export type Shares = ReturnType<typeof useShares>;
