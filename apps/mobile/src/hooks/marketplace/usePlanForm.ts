import {
  MAX_OFFER_MONTHS,
  MAX_OFFER_PENCE,
  MAX_SAVING_MONTHS,
  type OfferCategory,
} from '@florin/contract';
import { toDecimal, toLatinDigits, toMinor } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmount, type TypedAmount } from '@/hooks/useAmount';
import { showPounds } from '@/locales/numbers';
import { setPlan, useMarket } from '@/state/market.state';
import { useCircumstances } from './useCircumstances';

const toPence = (decimal: string) => toMinor(decimal, 'GBP');

const usePounds = (decimal?: string) =>
  useAmount('GBP', decimal === undefined ? undefined : toPence(decimal));

/** A mortgage's amount is the price less the deposit. With neither, the amount stays as it was. */
function useProperty(amount: string, knownPrice: string | undefined) {
  const { t } = useTranslation('marketplace');
  const price = usePounds(knownPrice);
  const deposit = useAmount('GBP', knownPrice ? toPence(knownPrice) - toPence(amount) : undefined);
  if (!price.text.trim() && !deposit.text.trim()) return { price, deposit, amount };
  if (!price.minor) return { price, deposit, priceError: t('plan.needsPrice') };
  if (!deposit.decimalOrZero) return { price, deposit, depositError: t('plan.needsDeposit') };
  const loan = price.minor - toPence(deposit.decimalOrZero);
  return loan > 0n
    ? { price, deposit, amount: toDecimal(loan, 'GBP') }
    : { price, deposit, depositError: t('plan.depositTooLarge') };
}

/** The form for the customer's figures. Offers are repriced only when it is applied. */
export function usePlanForm(category: OfferCategory) {
  const { t } = useTranslation('marketplace');
  const { plan, balance, query } = useCircumstances(category);
  const known = useMarket(market => market.aboutYou);
  const property = useProperty(plan.amount, query.propertyValue);
  const amounts = {
    amount: usePounds(plan.amount),
    income: usePounds(known.income),
    isaPaidIn: usePounds(known.isaPaidIn),
    propertyValue: property.price,
    deposit: property.deposit,
  };
  const [term, setTerm] = useState(String(plan.termMonths));
  const [homeowner, setHomeowner] = useState(known.homeowner);
  const [taxBand, setTaxBand] = useState(known.taxBand);

  const isMortgage = category === 'mortgage';
  const amount = isMortgage ? property.amount : amounts.amount.decimal;
  const most = category === 'savings' ? MAX_SAVING_MONTHS : MAX_OFFER_MONTHS;
  const termMonths = Number(/^\s*(\d+)\s*$/.exec(toLatinDigits(term))?.[1]);
  const findError = ({ minor = 0n, error }: TypedAmount) =>
    minor > MAX_OFFER_PENCE
      ? t('plan.tooLarge', { most: showPounds(BigInt(MAX_OFFER_PENCE)) })
      : error;
  const errors = {
    amount: findError(amounts.amount) ?? (amount ? undefined : t('plan.needsAmount')),
    income: findError(amounts.income),
    isaPaidIn: findError(amounts.isaPaidIn),
    propertyValue: findError(property.price) ?? property.priceError,
    deposit: findError(property.deposit) ?? property.depositError,
    term: termMonths >= 1 && termMonths <= most ? undefined : t('plan.badTerm', { most }),
  };

  const apply = () =>
    setPlan(
      category,
      { amount, termMonths },
      {
        income: amounts.income.decimalOrZero,
        isaPaidIn: amounts.isaPaidIn.decimal,
        propertyValue: isMortgage ? property.price.decimal : known.propertyValue,
        homeowner,
        taxBand,
      },
    );

  return {
    amount,
    amounts,
    balance,
    term,
    termMonths,
    setTerm,
    homeowner,
    setHomeowner,
    taxBand,
    setTaxBand,
    errors,
    isValid: !Object.values(errors).some(Boolean),
    apply,
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;
