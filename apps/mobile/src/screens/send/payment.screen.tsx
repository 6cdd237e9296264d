import { transfersApi } from '@florin/contract';
import { useEffect } from 'react';
import { useApi } from '@/api/useApi';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

/** Redirects from a payment's id, which is what a notification holds, to its receipt. */
export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>) {
  const query = useApi(
    transfersApi.get,
    { params: { id: route.params.transferId } },
    { gcTime: 0 },
  );
  const transactionId = query.data?.transactionId;
  useEffect(() => {
    if (transactionId) navigation.replace('Receipt', { transactionId });
  }, [navigation, transactionId]);
  return (
    <Screen>
      <Awaiting query={query} />
    </Screen>
  );
}
