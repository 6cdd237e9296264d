import { reconciliationApi, type SignOff } from '@florin/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/api/useApi';
import { hasDifference, nameCurrencies, selectInUse } from '@/components/books/figures';
import { PositionFacts } from '@/components/books/position.component';
import { ExportButton } from '@/components/books/sign-off.component';
import { Callout } from '@/components/shared/callout.component';
import { EmptyState } from '@/components/shared/empty-state.component';
import { ListRow } from '@/components/shared/list-row.component';
import { PagedList } from '@/components/shared/paged-list.component';
import { Screen } from '@/components/shared/screen.component';
import { Sheet } from '@/components/shared/sheet.component';
import { showDate, showDateTime } from '@/locales/dates';

export function SignOffsScreen() {
  const { t } = useTranslation('books');
  const [chosen, setChosen] = useState<SignOff>();
  const days = useApiPages(reconciliationApi.signOffs, { query: {} });

  function renderDay(signOff: SignOff) {
    const currencies = nameCurrencies(signOff.items, hasDifference);
    return (
      <ListRow
        title={showDate(signOff.day)}
        subtitle={t(currencies ? 'days.differed' : 'days.agreed', {
          currencies,
          by: signOff.signedBy,
        })}
        onPress={() => setChosen(signOff)}
      />
    );
  }

  return (
    <Screen title={t('days.title')} scroll={false}>
      <PagedList
        query={days}
        keyExtractor={({ id }) => id}
        renderItem={renderDay}
        empty={<EmptyState icon={CalendarCheck} {...t('days.empty', { returnObjects: true })} />}
      />
      {chosen && (
        <Sheet
          open
          title={showDate(chosen.day)}
          onClose={() => setChosen(undefined)}
          footer={<ExportButton day={chosen.day} />}
        >
          <Callout
            title={t('signOff.signed', {
              by: chosen.signedBy,
              when: showDateTime(chosen.signedAt),
            })}
            message={chosen.note ?? undefined}
          />
          {selectInUse(chosen.items).map(position => (
            <PositionFacts key={position.currency} position={position} />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
