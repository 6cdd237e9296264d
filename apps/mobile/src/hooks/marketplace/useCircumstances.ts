import type { Circumstances, OfferCategory } from '@florin/contract';
import { toMinor } from '@florin/money';
import { useWallet } from '@/hooks/useWallets';
import { useMarket, type AboutYou, type Plan } from '@/state/market.state';

interface CategoryQuestions {
  usual: Required<Plan>;
  /** Terms to pick from, in months. With none, the term is not asked for. */
  terms: number[];
  about: (keyof AboutYou)[];
}

export const QUESTIONS: Record<OfferCategory, CategoryQuestions> = {
  savings: {
    usual: { amount: '5000.00', termMonths: 12 },
    terms: [6, 12, 24, 36, 60],
    about: ['taxBand', 'isaPaidIn'],
  },
  loan: {
    usual: { amount: '10000.00', termMonths: 48 },
    terms: [12, 24, 36, 48, 60],
    about: ['income', 'homeowner'],
  },
  mortgage: {
    usual: { amount: '200000.00', termMonths: 300 },
    terms: [180, 240, 300, 360, 420],
    about: ['propertyValue', 'income'],
  },
  investment: { usual: { amount: '10000.00', termMonths: 12 }, terms: [], about: [] },
  insurance: {
    usual: { amount: '10000.00', termMonths: 12 },
    terms: [12, 60, 120, 240],
    about: ['homeowner'],
  },
};

/** Below this, a balance would show little but pennies of interest. */
const LEAST_USEFUL_BALANCE = 100_00n;

/** The figures that a category's offers are priced for. Savings start from the GBP balance. */
export function useCircumstances(category: OfferCategory) {
  const typed = useMarket(market => market.plans[category]);
  const aboutYou = useMarket(market => market.aboutYou);
  const held = useWallet('GBP')?.balance;
  const balance =
    category === 'savings' && held && toMinor(held, 'GBP') >= LEAST_USEFUL_BALANCE
      ? held
      : undefined;
  const { usual, about } = QUESTIONS[category];
  const plan = { ...usual, ...(balance && { amount: balance }), ...typed };
  const query: Circumstances = {
    ...plan,
    ...Object.fromEntries(about.map(name => [name, aboutYou[name]])),
  };
  return { plan, query, balance };
}
