import { settlementApi, type BankException } from '@florin/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useApiPages } from '@/api/useApi';
import { BankImports } from '@/components/bank/bank-imports.component';
import { ExceptionSheet } from '@/components/bank/exception-sheet.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { showDate } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

const STATUSES = ['open', 'resolved'] as const;

export function BankExceptionsScreen({ route, navigation }: ScreenProps<'BankExceptions'>) {
  const { t } = useTranslation('bank');
  const [status, setStatus] = useState(route.params?.status ?? 'open');
  const [chosen, setChosen] = useState<BankException>();
  const exceptions = useApiPages(settlementApi.exceptions, { query: { status } });
  const linkedId = route.params?.id ?? '';
  const linked = useApi(
    settlementApi.exception,
    { params: { id: linkedId } },
    { enabled: !!linkedId },
  );
  const shown = chosen ?? linked.data;

  function close() {
    setChosen(undefined);
    navigation.setParams({ id: undefined });
  }

  return (
    <Screen title={t('exceptions.title')} scroll={false}>
      <PagedList
        query={exceptions}
        keyExtractor={({ id }) => id}
        header={
          <>
            <BankImports />
            <ChipChoice
              label={t('exceptions.status')}
              options={STATUSES.map(value => ({ value, label: t(`exceptions.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={exception => (
          <ListRow
            title={exception.counterparty || t(`exceptions.kind.${exception.kind}`)}
            subtitle={`${exception.correctionId && !exception.resolution ? t('exceptions.returnWaiting') : t(`exceptions.kind.${exception.kind}`)} · ${showDate(exception.createdAt)}`}
            trailing={<MoneyText amount={exception.amount} asset={exception.currency} />}
            onPress={() => setChosen(exception)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t(`exceptions.none.${status}`)}
            message={t('exceptions.noneBody')}
          />
        }
      />
      {shown && <ExceptionSheet exception={shown} onClose={close} />}
    </Screen>
  );
}
