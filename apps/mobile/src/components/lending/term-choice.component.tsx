import type { LoanProduct } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/shared/chip-field.component';
import { showTerm } from '@/locales/dates';

const USUAL_TERMS: Record<LoanProduct, number[]> = {
  crypto_backed: [1, 3, 6, 12],
  loan: [12, 24, 36, 60],
  mortgage: [120, 180, 300, 420],
  savings: [3, 6, 12, 24],
  investment: [12, 24, 36, 60],
};

export const defaultTerm = (product: LoanProduct) => (product === 'mortgage' ? 300 : 12);

interface Props {
  product: LoanProduct;
  months: number;
  /** A term to offer beside the usual ones. */
  extra?: number;
  onChange: (months: number) => void;
}

export function TermChoice({ product, months, extra = months, onChange }: Props) {
  const { t } = useTranslation('lending');
  const terms = [...new Set([...USUAL_TERMS[product], extra])].sort((a, b) => a - b);
  const options = terms.map(value => ({ value, label: showTerm(value) }));
  return <ChipField label={t('facts.term')} options={options} value={months} onChange={onChange} />;
}
