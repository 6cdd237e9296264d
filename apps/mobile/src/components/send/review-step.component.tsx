import { describeRecipient } from '@florin/banking';
import { UNDO_SECONDS, type PayeeCheck } from '@florin/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button, IconButton } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { Icon } from '@/components/shared/icon.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { Screen } from '@/components/shared/screen.component';
import { Skeleton } from '@/components/shared/skeleton.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import type { Draft } from '@/hooks/send/useDraft';
import { useSend } from '@/hooks/send/useSend';
import { showMoney } from '@/locales/numbers';
import { RecipientCurrencyChoice } from './conversion-choice.component';
import { isNameConfirmed } from './payee-name-warning.component';
import { PreviewRefusal } from './preview-refusal.component';
import { SavePayeeButton } from './save-payee-button.component';
import { RateRow, PriceFigures } from './price.component';
import { WarningsPanel } from './warnings-panel.component';
import { WhenRow } from './when-row.component';

interface Props {
  draft: Draft;
  payee: PayeeCheck;
  onChangeAmount: () => void;
}

export function ReviewStep({ draft, payee, onChangeAmount }: Props) {
  const { t } = useTranslation(['send', 'common', 'bank']);
  const { preview, rail, ...sending } = useSend(draft, payee);
  const { terms, error } = preview;
  const referenceField = useRef<TextInput>(null);
  const { minor, asset } = draft.amount;
  const amount = terms ? showMoney(terms.amount, terms.currency) : minor && showMoney(minor, asset);

  const askedRemark = draft.asked && {
    message: t('review.asked', { amount: showMoney(draft.asked.minor, draft.asked.currency) }),
    action: {
      label: t('review.sendAsked'),
      onPress: () => void draft.dispatch({ type: 'askedAmountChosen' }),
    },
  };

  const footer = (
    <>
      {terms || error ? <PriceFigures isRuled preview={preview} /> : <Skeleton className="h-10" />}
      {sending.refreshed && <Callout tone="warning" message={t('review.refreshed')} />}
      {preview.isExpired ? (
        <Button label={t('review.refresh')} busy={!preview.isSettled} onPress={preview.refresh} />
      ) : (
        <MoneyAction
          call={sending.call}
          terms={[draft.request, draft.reference, draft.schedule]}
          label={sending.label}
          disabled={!sending.canConfirm}
          // The invalid field may be off screen, so focus it rather than disable the button.
          onPress={() =>
            sending.referenceError ? referenceField.current?.focus() : sending.confirm()
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={`${amount ? t('review.send', { amount }) : t('amount.everything')}\n${t('review.to')} `}
      accent={payee.name}
      actions={
        <>
          <IconButton label={t('review.changeAmount')} icon={Pencil} onPress={onChangeAmount} />
          <SavePayeeButton to={payee.to} name={payee.name} />
        </>
      }
      footer={footer}
    >
      <View className="gap-2">
        {isNameConfirmed(payee.result) && (
          <View className="-mt-2 flex-row items-center gap-1.5 pb-2">
            <Icon icon={BadgeCheck} size={18} tone="positive" />
            <Text variant="smallStrong" tone="positive">
              {t(`check.${payee.result}`)}
            </Text>
          </View>
        )}
        <PreviewRefusal draft={draft} preview={preview} onChangeAmount={onChangeAmount} />
        {!error && <WarningsPanel payee={payee} warnings={terms?.warnings} remark={askedRemark} />}
      </View>
      {draft.canChooseCurrency && <RecipientCurrencyChoice draft={draft} />}
      <FactRow
        label={t('review.account')}
        value={describeRecipient(payee.to)}
        note={payee.to.town}
      />
      <WhenRow draft={draft} />
      <RateRow preview={preview} />
      <FactRow
        label={t('review.route')}
        value={t(`review.rails.${rail}`)}
        note={
          draft.schedule
            ? t('bank:when.cancellable')
            : rail === 'florin'
              ? t('review.final')
              : t('review.undoable', { seconds: UNDO_SECONDS })
        }
      />
      <TextField
        ref={referenceField}
        className="pt-4"
        label={t('review.reference')}
        placeholder={t('review.optional')}
        value={draft.reference}
        onChangeText={reference => draft.dispatch({ type: 'referenceTyped', reference })}
        autoComplete="off"
        error={sending.referenceError}
        hint={t('review.referenceUsed', {
          used: [...draft.reference].length,
          limit: sending.referenceLimit,
        })}
      />
    </Screen>
  );
}
