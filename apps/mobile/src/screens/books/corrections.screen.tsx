import { correctionsApi, type Correction } from '@florin/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiPages } from '@/api/useApi';
import { describeStatus, nameParty } from '@/components/books/correction-text';
import { ChipChoice } from '@/components/shared/chip.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { MoneyText } from '@/components/shared/money-text.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import type { ScreenProps } from '@/navigation/routes';

const STATUSES = ['waiting', 'decided'] as const;

export function CorrectionsScreen({ navigation }: ScreenProps<'ReviewCorrections'>) {
  const { t } = useTranslation('books');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('waiting');
  const corrections = useApiPages(correctionsApi.list, { query: { status } });

  function renderCorrection(correction: Correction) {
    const { id, kind, decision, proposedBy, amount, currency } = correction;
    const state = decision ? describeStatus(correction).label : `@${proposedBy}`;
    return (
      <ListRow
        title={nameParty(correction)}
        subtitle={`${t(`correction.kind.${kind}`)} · ${state}`}
        trailing={<MoneyText amount={amount} asset={currency} />}
        onPress={() => navigation.push('ReviewCorrection', { id })}
      />
    );
  }

  return (
    <Screen title={t('corrections.title')} subtitle={t('corrections.subtitle')} scroll={false}>
      <PagedList
        query={corrections}
        keyExtractor={({ id }) => id}
        header={
          <>
            <View className="pb-4">
              <ListRow
                icon={Undo2}
                title={t('correction.kind.reverse_credit')}
                onPress={() => navigation.push('ReverseCredit')}
              />
              <ListRow
                icon={Banknote}
                title={t('correction.kind.pay_out_fees')}
                onPress={() => navigation.push('PayOutFees')}
              />
            </View>
            <ChipChoice
              label={t('corrections.show')}
              options={STATUSES.map(value => ({ value, label: t(`corrections.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={renderCorrection}
        empty={
          <EmptyState
            icon={CheckCheck}
            {...t(`corrections.empty.${status}`, { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}
