import type { Position } from '@florin/contract';
import { isZero } from '@florin/money';

export const hasDifference = ({ difference }: Position) => !isZero(difference);

/** The currencies that pass the test, as a list to show. Empty if none does. */
export const nameCurrencies = (items: Position[], test: (item: Position) => boolean) =>
  items
    .filter(test)
    .map(({ currency }) => currency)
    .join(', ');

const FIGURES = ['owedToCustomers', 'inFlight', 'suspense', 'operatorFunds', 'difference'] as const;

/** Leaves out the currencies that hold nothing, but never GBP, which comes first. */
export const selectInUse = (items: Position[]) => [
  ...items.filter(({ currency }) => currency === 'GBP'),
  ...items.filter(
    item => item.currency !== 'GBP' && (item.stale || FIGURES.some(name => !isZero(item[name]))),
  ),
];
