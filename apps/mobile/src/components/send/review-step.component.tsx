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
import { SkeletonRows } from '@/components/shared/skeleton.component';
import { TextField } from '@/components/shared/text-field.component';
import { Text } from '@/components/shared/text.component';
import type { Draft } from '@/hooks/send/useDraft';
import type { Preview } from '@/hooks/send/usePreview';
import { useSend } from '@/hooks/send/useSend';
import { showMoney } from '@/locales/numbers';
import { CurrencyChoice } from './conversion-choice.component';
import { NameDoubt } from './name-doubt.component';
import { SavePayeeButton } from './save-payee-button.component';
import { TermsRows } from './terms.component';

interface Props {
  draft: Draft;
  payee: PayeeCheck;
  onChangeAmount: () => void;
}

export function ReviewStep({ draft, payee, onChangeAmount }: Props) {
  const { t } = useTranslation(['send', 'common']);
  const { preview, rail, ...sending } = useSend(draft, payee);
  const { terms, error } = preview;
  const referenceField = useRef<TextInput>(null);
  const { minor, asset } = draft.amount;
  const amount = terms ? showMoney(terms.amount, terms.currency) : minor && showMoney(minor, asset);

  const footer = (
    <>
      {sending.refreshed && <Callout tone="warning" message={t('review.refreshed')} />}
      {preview.isExpired ? (
        <Button label={t('review.refresh')} busy={!preview.isSettled} onPress={preview.refresh} />
      ) : (
        <MoneyAction
          call={sending.call}
          label={t('review.confirm')}
          disabled={!sending.canConfirm}
          // The field may be out of sight, so a dead button would explain nothing.
          onPress={() =>
            sending.referenceError ? referenceField.current?.focus() : sending.confirm()
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={
        <>
          {amount ? t('review.send', { amount }) : t('amount.everything')}
          {`\n${t('review.to')} `}
          <Text variant="title" tone="link">
            {payee.name}
          </Text>
        </>
      }
      actions={
        <>
          <IconButton label={t('review.changeAmount')} icon={Pencil} onPress={onChangeAmount} />
          <SavePayeeButton to={payee.to} name={payee.name} />
        </>
      }
      footer={footer}
    >
      <View className="gap-2">
        {(payee.result === 'florin' || payee.result === 'match') && (
          <View className="-mt-2 flex-row items-center gap-1.5 pb-2">
            <Icon icon={BadgeCheck} size={18} tone="positive" />
            <Text variant="smallStrong" tone="positive">
              {t(`check.${payee.result}`)}
            </Text>
          </View>
        )}
        <NameDoubt payee={payee} />
        <Cautions draft={draft} preview={preview} onChangeAmount={onChangeAmount} />
      </View>
      {draft.canConvert && <CurrencyChoice draft={draft} />}
      <FactRow label={t('review.account')} value={describeRecipient(payee.to)} />
      {terms || error ? <TermsRows preview={preview} /> : <SkeletonRows count={2} />}
      <FactRow
        label={t('review.route')}
        value={t(`review.rails.${rail}`)}
        note={
          rail === 'florin' ? t('review.final') : t('review.undoable', { seconds: UNDO_SECONDS })
        }
      />
      <TextField
        ref={referenceField}
        className="pt-4"
        label={t('review.reference')}
        placeholder={t('review.optional')}
        value={draft.reference}
        onChangeText={draft.setReference}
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

/** Why the payment cannot go, and what to think about if it can. */
function Cautions({ draft, preview, onChangeAmount }: Omit<Props, 'payee'> & { preview: Preview }) {
  const { t } = useTranslation(['send', 'common']);
  const { terms, error } = preview;
  const { asked } = draft;
  return (
    <>
      {error && (
        <Callout
          tone="error"
          message={error.message}
          action={
            error.isFinal && error.code !== 'rate_limited'
              ? { label: t('review.changeAmount'), onPress: onChangeAmount }
              : { label: t('common:tryAgain'), onPress: preview.refresh }
          }
        />
      )}
      {asked && (
        <Callout
          message={t('review.asked', { amount: showMoney(asked.minor, asked.currency) })}
          action={{
            label: t('review.sendAsked'),
            onPress: () => draft.sendExactly(asked.minor, asked.currency),
          }}
        />
      )}
      {terms?.warnings.map(warning => (
        <Callout
          key={warning}
          tone={warning === 'first_payment' || warning === 'may_be_checked' ? 'info' : 'warning'}
          message={t(`warnings.${warning}`)}
        />
      ))}
    </>
  );
}
