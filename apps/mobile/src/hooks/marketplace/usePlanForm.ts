import {
  MAX_OFFER_MONTHS,
  MAX_OFFER_PENCE,
  MAX_SAVING_MONTHS,
  type OfferCategory,
} from '@florin/contract';
import { toLatinDigits, toMinor } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showPounds } from '@/components/marketplace/offer-words';
import { useAmount, type TypedAmount } from '@/hooks/useAmount';
import { setPlan, useMarket } from '@/state/market.state';
import { useCircumstances } from './useCircumstances';

const usePounds = (decimal?: string) =>
  useAmount('GBP', decimal === undefined ? undefined : toMinor(decimal, 'GBP'));

/** The typing in the sheet of figures, which counts only once it is applied. */
export function usePlanForm(category: OfferCategory) {
  const { t } = useTranslation('marketplace');
  const { plan, balance } = useCircumstances(category);
  const known = useMarket(market => market.aboutYou);
  const amounts = {
    amount: usePounds(plan.amount),
    income: usePounds(known.income),
    propertyValue: usePounds(known.propertyValue),
  };
  const [term, setTerm] = useState(String(plan.termMonths));
  const [homeowner, setHomeowner] = useState(known.homeowner);

  const most = category === 'savings' ? MAX_SAVING_MONTHS : MAX_OFFER_MONTHS;
  const termMonths = Number(/^\s*(\d+)\s*$/.exec(toLatinDigits(term))?.[1]);
  const errorOf = ({ minor = 0n, error }: TypedAmount) =>
    minor > MAX_OFFER_PENCE
      ? t('plan.tooLarge', { most: showPounds(BigInt(MAX_OFFER_PENCE)) })
      : error;
  const errors = {
    amount: errorOf(amounts.amount) ?? (amounts.amount.decimal ? undefined : t('plan.needsAmount')),
    income: errorOf(amounts.income),
    propertyValue: errorOf(amounts.propertyValue),
    term: termMonths >= 1 && termMonths <= most ? undefined : t('plan.badTerm', { most }),
  };

  function apply() {
    const income = amounts.income.decimalOrZero;
    setPlan(
      category,
      { amount: amounts.amount.decimal, termMonths },
      { income, propertyValue: amounts.propertyValue.decimal, homeowner },
    );
  }

  const isValid = !Object.values(errors).some(Boolean);
  return {
    amounts,
    balance,
    term,
    termMonths,
    setTerm,
    homeowner,
    setHomeowner,
    errors,
    isValid,
    apply,
  };
}
