import { correctionsApi, type Position } from '@florin/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Sheet } from '@/components/shared/sheet.component';
import { useOnline } from '@/hooks/useOnline';
import { showMoney } from '@/locales/numbers';
import { ReasonField } from './reason-field.component';

/** Explains a difference that dates from before the first statement, and proposes to book it. */
export function OpeningBalance({
  position: { currency, unbookedOpening },
}: {
  position: Position;
}) {
  const { t } = useTranslation('books');
  const { dispatch } = useNavigation();
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  const [note, setNote] = useState('');
  const propose = useApiMutation(correctionsApi.proposeOpeningBalance, {
    onError: 'inline',
    onSuccess({ id }) {
      setOpen(false);
      dispatch(StackActions.push('ReviewCorrection', { id }));
    },
  });
  const title = t('correction.kind.opening_balance');
  const hint = t('opening.hint', { amount: showMoney(unbookedOpening, currency) });

  return (
    <>
      <ListRow title={title} subtitle={hint} onPress={() => setOpen(true)} />
      <Sheet
        open={isOpen}
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <>
            {propose.error && <Callout tone="error" message={propose.error.message} />}
            <Button
              label={t('corrections.propose')}
              busy={propose.isPending}
              disabled={!online || !note.trim()}
              onPress={() => propose.mutate({ body: { currency, note } })}
            />
          </>
        }
      >
        <View className="gap-4">
          <Callout title={hint} message={t('opening.warning')} />
          <ReasonField value={note} onChangeText={setNote} />
        </View>
      </Sheet>
    </>
  );
}
