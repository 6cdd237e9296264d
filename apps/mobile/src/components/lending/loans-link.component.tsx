import { lendingApi, type LoanKind } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { ListRow } from '@/components/shared/list-row.component';
import { showMoney } from '@/locales/numbers';
import { getDisplayStatus } from './loan-status.component';

/** A link to the customer's existing loans or applications. Hidden if there are none. */
export function LoansLink({ kind, onPress }: { kind: LoanKind; onPress: () => void }) {
  const { t } = useTranslation('lending');
  const latest = useApi(lendingApi.list, { query: { kind, limit: 1 } }).data?.items[0];
  if (!latest) return null;
  return (
    <View className="-mt-2 mb-5">
      <ListRow
        title={t(`lists.${kind}.title`)}
        subtitle={t('lists.latest', {
          amount: showMoney(latest.amount, latest.currency),
          status: t(`statuses.${getDisplayStatus(latest)}`),
        })}
        onPress={onPress}
      />
    </View>
  );
}
