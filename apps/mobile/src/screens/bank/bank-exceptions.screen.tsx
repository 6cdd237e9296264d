import { settlementApi, type BankException } from '@florin/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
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

export function BankExceptionsScreen({ route }: ScreenProps<'BankExceptions'>) {
  const { t } = useTranslation('bank');
  const [status, setStatus] = useState(route.params?.status ?? 'open');
  const [chosen, setChosen] = useState<BankException>();
  const exceptions = useApiPages(settlementApi.exceptions, { query: { status } });

  return (
    <Screen title={t('exceptions.title')} scroll={false}>
      <PagedList
        query={exceptions}
        keyOf={({ id }) => id}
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
            subtitle={`${t(`exceptions.kind.${exception.kind}`)} · ${showDate(exception.createdAt)}`}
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
      {chosen && <ExceptionSheet exception={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
