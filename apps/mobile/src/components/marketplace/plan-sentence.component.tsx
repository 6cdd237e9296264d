import type { OfferCategory } from '@florin/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { showTerm } from '@/locales/dates';
import { showPounds } from '@/locales/numbers';
import { showLoanToValue } from './offer-text';

const NO_BREAK_SPACE = '\u00A0';

/** Shows what the offers are priced for ("Save £8,000 for 2 years"). A tap edits it. */
export function PlanSentence({
  category,
  onPress,
}: {
  category: OfferCategory;
  onPress: () => void;
}) {
  const { t } = useTranslation('marketplace');
  const { plan, balance, query } = useCircumstances(category);

  function describeBasis() {
    const { propertyValue, taxBand } = query;
    if (category === 'mortgage')
      return propertyValue ? showLoanToValue(plan.amount, propertyValue) : t('plan.addPrice');
    if (category !== 'savings') return t('plan.hint');
    const tax = taxBand ? t(`plan.afterTax.${taxBand}`) : t('plan.addTaxBand');
    return plan.amount === balance ? `${t('plan.fromBalance')} · ${tax}` : tax;
  }

  const accent = (words: string) => (
    <Text variant="heading" tone="link">
      {words.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t('plan.change')}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="heading">
          {t(`plan.${category}`)} {accent(showPounds(plan.amount))} {t(`plan.joiner.${category}`)}{' '}
          {accent(showTerm(plan.termMonths))}
        </Text>
        <Text variant="caption" tone="muted">
          {describeBasis()}
        </Text>
      </View>
      <View className="h-9 w-9 items-center justify-center rounded-full bg-chip">
        <Icon icon={Pencil} size={16} />
      </View>
    </Pressable>
  );
}
