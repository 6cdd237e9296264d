import { splitsApi, type Split } from '@florin/contract';
import { isZero } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { NothingHere } from '@/components/frame/gate.component';
import { RequestRow } from '@/components/requests/request-row.component';
import { OwnShareRow } from '@/components/requests/share-rows.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';

export function SplitScreen({ route: { params } }: ScreenProps<'Split'>) {
  const { t } = useTranslation('requests');
  const query = useApi(splitsApi.get, { params: { id: params.id } });
  const split = query.data;
  if (query.error?.code === 'not_found') return <NothingHere />;
  return (
    <Screen
      title={
        split
          ? t('shares.title', { amount: showMoney(split.amount, split.currency) })
          : t('shares.loading')
      }
      subtitle={split?.reference || undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{loaded => <Shares split={loaded} />}</QueryState>
    </Screen>
  );
}

function Shares({ split: { requests, ownShare, outstanding, currency } }: { split: Split }) {
  const { t } = useTranslation('requests');
  const paid = requests.filter(({ status }) => status === 'paid').length;
  return (
    <>
      <View className="gap-2 py-4">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{t('shares.progress', { paid, count: requests.length })}</Text>
          {!isZero(outstanding) && (
            <Text tabular tone="muted">
              {t('shares.outstanding', { amount: showMoney(outstanding, currency) })}
            </Text>
          )}
        </View>
        <View aria-hidden className="h-1 flex-row gap-1">
          {requests.map(({ id }, index) => (
            <View key={id} className={`flex-1 rounded ${index < paid ? 'bg-accent' : 'bg-rule'}`} />
          ))}
        </View>
      </View>
      {!isZero(ownShare) && <OwnShareRow amount={ownShare} asset={currency} />}
      {requests.map(request => (
        <RequestRow within="split" key={request.id} request={request} />
      ))}
      {requests.some(({ status, link }) => status === 'open' && link) && (
        <Text variant="small" tone="muted" className="pt-4">
          {t('shares.linksHint')}
        </Text>
      )}
    </>
  );
}
