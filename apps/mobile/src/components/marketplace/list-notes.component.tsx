import type { MarketNotice, OfferCategory, OfferList } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Text } from '@/components/shared/text.component';
import { useCircumstances } from '@/hooks/marketplace/useCircumstances';
import { useAccess } from '@/hooks/useAccess';
import { showTerm } from '@/locales/dates';
import { showPounds } from '@/locales/numbers';
import { changePlan } from '@/state/market.state';
import { describeMisleadingRate, showGbp } from './offer-text';
import { Notices } from './small-print.component';

interface Props {
  list: OfferList;
  category: OfferCategory;
}

/** Notices that must be seen go above the offers, because few people scroll to the end. */
const mustBeSeen = ({ kind }: MarketNotice) =>
  kind === 'credit_broker' || kind === 'not_whole_market';

export function ListHeader({ list, category, warnsOfRate }: Props & { warnsOfRate: boolean }) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { largerLoan } = list;
  const rateWarning = warnsOfRate && list.nextCursor === null && describeMisleadingRate(list.items);
  return (
    <View className="gap-2 pb-2">
      {category === 'savings' && list.total + list.outOfRange > 0 && (
        <Callout
          message={rateWarning || t('savingsPlan.invitation')}
          action={{
            label: t('savingsPlan.open'),
            onPress: () => navigation.navigate('SavingsPlan'),
          }}
        />
      )}
      {largerLoan && (
        <Callout
          message={t('list.largerLoan', {
            title: largerLoan.title,
            amount: showPounds(largerLoan.amount),
            saving: showGbp(largerLoan.saving),
          })}
          action={{
            label: t('list.showLargerLoan', { amount: showPounds(largerLoan.amount) }),
            onPress: () => changePlan('loan', { amount: largerLoan.amount }),
          }}
        />
      )}
      <Notices notices={list.notices.filter(mustBeSeen)} />
    </View>
  );
}

export function ListFooter({ list: { outOfRange, notices }, category }: Props) {
  const { t } = useTranslation('marketplace');
  const navigation = useNavigation();
  const { plan } = useCircumstances(category);
  const canApply = useAccess()({ access: 'verified', feature: 'lending' }) === 'open';
  return (
    <View className="border-t border-rule">
      {/* Apply's savings and investments are peer-to-peer lending, which is never listed here. */}
      {canApply && (category === 'loan' || category === 'mortgage') && (
        <ListRow
          icon={HandCoins}
          title={t('list.apply')}
          subtitle={t('list.applyDetail', {
            amount: showPounds(plan.amount),
            term: showTerm(plan.termMonths),
          })}
          onPress={() => navigation.navigate('Apply', { product: category, ...plan })}
        />
      )}
      <View className="gap-2 pt-4">
        {outOfRange > 0 && (
          <Text variant="small">{t('list.outOfRange', { count: outOfRange })}</Text>
        )}
        <Notices notices={notices.filter(notice => !mustBeSeen(notice))} />
      </View>
    </View>
  );
}
