import { reconciliationApi } from '@florin/contract';
import { isZero } from '@florin/money';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { Audit } from '@/components/books/audit.component';
import { selectInUse } from '@/components/books/figures';
import { OpeningBalance } from '@/components/books/opening-balance.component';
import { PositionFacts, Verdict } from '@/components/books/position.component';
import { ExportButton, SignOffSheet } from '@/components/books/sign-off.component';
import { Button } from '@/components/shared/button.component';
import { ListRow } from '@/components/shared/list-row.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { useOnline } from '@/hooks/useOnline';
import { showDate, showWhen } from '@/locales/dates';
import type { ScreenProps } from '@/navigation/routes';

export function BooksScreen({ navigation }: ScreenProps<'ReviewBooks'>) {
  const { t } = useTranslation(['books', 'bank']);
  const online = useOnline();
  const [isSigning, setSigning] = useState(false);
  const query = useApi(reconciliationApi.read, {}, { staleTime: 0 });
  const figures = query.data;

  const footer = figures?.signOff ? (
    <>
      <Text variant="small" tone="muted" className="text-center">
        {t('signOff.signed', {
          by: figures.signOff.signedBy,
          when: showWhen(figures.signOff.signedAt),
        })}
      </Text>
      <ExportButton day={figures.day} />
    </>
  ) : (
    figures && (
      <Button
        label={t('signOff.open', { date: showDate(figures.day) })}
        disabled={!online}
        onPress={() => setSigning(true)}
      />
    )
  );

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) => (
          <>
            <View className="gap-2">
              <Verdict items={items} />
            </View>
            {selectInUse(items).map(position => (
              <View key={position.currency}>
                <PositionFacts position={position} />
                {!isZero(position.unbookedOpening) && <OpeningBalance position={position} />}
              </View>
            ))}
          </>
        )}
      </QueryState>
      <View className="pt-6">
        <ListRow
          icon={Undo2}
          title={t('corrections.title')}
          onPress={() => navigation.push('ReviewCorrections')}
        />
        <ListRow
          icon={Landmark}
          title={t('bank:exceptions.title')}
          onPress={() => navigation.push('BankExceptions')}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('days.title')}
          onPress={() => navigation.push('ReviewSignOffs')}
        />
      </View>
      <Audit />
      {isSigning && figures && (
        <SignOffSheet
          figures={figures}
          onRefused={() => void query.refetch()}
          onClose={() => setSigning(false)}
        />
      )}
    </Screen>
  );
}
