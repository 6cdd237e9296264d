import { payeesApi, type To } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { NameDoubt } from '@/components/send/name-doubt.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { useOnline } from '@/hooks/useOnline';

/** Who the payments would reach, by the same check as a single payment's. */
export function CheckedPayee({ to }: { to: To }) {
  const { t } = useTranslation('bank');
  const online = useOnline();
  // Look-ups are rationed, so an answer is not asked for twice.
  const { data, error } = useApi(payeesApi.check, { body: { to } }, { staleTime: Infinity });
  if (error) return <Callout tone="warning" message={error.message} />;
  if (!data) return online && <SkeletonRows count={1} />;
  return data.result === 'florin' || data.result === 'match' ? (
    <FactRow label={t('order.checked')} value={data.name} tone="positive" />
  ) : (
    <NameDoubt payee={data} />
  );
}
