import { FIAT_ASSETS, type Asset } from '@florin/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField } from '@/components/shared/chip-field.component';
import { Chip, ChipChoice } from '@/components/shared/chip.component';
import { Select, type SelectProps } from '@/components/shared/select.component';
import type { Draft } from '@/hooks/send/useDraft';
import { ChoiceRow } from './choice-row.component';

const SIDES = ['sent', 'received'] as const;

/** On the amount step: picks the payee's currency, and whether the amount is sent or received. */
export function ConversionChoice({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['send', 'common']);
  const { recipientCurrency: currency } = draft;
  const converts = currency !== draft.currency;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {converts && (
        <ChipChoice<(typeof SIDES)[number]>
          wrap
          label={t('amount.fixed')}
          options={SIDES.map(value => ({ value, label: t(`amount.${value}`) }))}
          value={draft.amountIs === 'received' ? 'received' : 'sent'}
          onChange={side => draft.dispatch({ type: 'sideFixed', side, text: draft.amount.text })}
        />
      )}
      {draft.canChooseCurrency && (
        <CurrencySelect
          draft={draft}
          trigger={open => (
            <Chip
              icon={ChevronDown}
              label={converts ? currency : t('amount.arrivesIn', { currency })}
              onPress={open}
            />
          )}
        />
      )}
    </View>
  );
}

function CurrencySelect({
  draft,
  trigger,
}: { draft: Draft } & Pick<SelectProps<Asset>, 'trigger'>) {
  const { t } = useTranslation(['send', 'common']);
  return (
    <Select<Asset>
      label={t('terms.receiveIn')}
      options={FIAT_ASSETS.map(value => ({ value, label: t(`common:assets.${value}`) }))}
      value={draft.recipientCurrency}
      onChange={currency => draft.dispatch({ type: 'recipientCurrencyChosen', currency })}
      trigger={trigger}
    />
  );
}

/** On the review step: picks the payee's currency. For a Florin user it is one short row. */
export function RecipientCurrencyChoice({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['send', 'common']);
  if (draft.payee?.to.handle) {
    const value = t(`common:assets.${draft.recipientCurrency}`);
    return (
      <CurrencySelect
        draft={draft}
        trigger={open => <ChoiceRow label={t('terms.receiveIn')} value={value} onPress={open} />}
      />
    );
  }
  return (
    <ChipField<Asset>
      className="pt-4"
      label={t('terms.receiveIn')}
      options={FIAT_ASSETS.map(value => ({ value, label: value }))}
      value={draft.recipientCurrency}
      onChange={currency => draft.dispatch({ type: 'recipientCurrencyChosen', currency })}
    />
  );
}
