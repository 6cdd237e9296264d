import { holdingsApi, type Holding } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { Button, IconButton } from '@/components/shared/button.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Text } from '@/components/shared/text.component';
import { showDate } from '@/locales/dates';
import { showPounds } from '@/locales/numbers';
import { chooseCategory, changePlan } from '@/state/market.state';

export function HoldingList() {
  const { t } = useTranslation('holdings');
  const holdings = useApiPages(holdingsApi.list);
  return (
    <PagedList
      query={holdings}
      keyExtractor={holding => holding.id}
      renderItem={holding => <HoldingRow holding={holding} />}
      empty={<EmptyState icon={Scale} title={t('emptyTitle')} message={t('empty')} />}
    />
  );
}

function HoldingRow({ holding }: { holding: Holding }) {
  const { t } = useTranslation('holdings');
  const { navigate } = useNavigation();
  const { id, category, name, amount, rate, endsOn, laterRate, remindOn } = holding;
  const ending = [
    endsOn && t('until', { day: showDate(endsOn) }),
    laterRate && t('then', { rate: laterRate }),
  ];

  function compare() {
    chooseCategory(category);
    changePlan(category, { amount });
    navigate('Tabs', { screen: 'Marketplace' }, { pop: true });
  }

  return (
    <View role="article" aria-label={name} className="flex-row border-t border-rule pb-1 pt-4">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t(`categories.${category}`)}</Text>
        <Text variant="strong">{name}</Text>
        <Text tabular variant="small">
          {[t('summary', { amount: showPounds(amount), rate }), ending.filter(Boolean).join(', ')]
            .join(' ')
            .trim()}
        </Text>
        {!!remindOn && (
          <Text variant="small" tone="muted">
            {t('reminder', { day: showDate(remindOn) })}
          </Text>
        )}
        <Button compact variant="link" label={t('compare')} onPress={compare} />
      </View>
      <IconButton
        className="-mr-2.5"
        label={t('edit', { name })}
        icon={Pencil}
        onPress={() => navigate('Holding', { id })}
      />
    </View>
  );
}
