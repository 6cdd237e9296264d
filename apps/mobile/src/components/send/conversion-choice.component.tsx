import { FIAT_ASSETS, type Asset } from '@florin/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField } from '@/components/shared/chip-field.component';
import { Chip, ChipChoice } from '@/components/shared/chip.component';
import { Select } from '@/components/shared/select.component';
import type { Draft } from '@/hooks/send/useDraft';

const SIDES = ['sent', 'received'] as const;

/** Beside the keypad: what a payee abroad gets, and which side the typed figure is. */
export function ConversionChoice({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['send', 'common']);
  const { recipientCurrency: currency } = draft;
  const converts = currency !== draft.currency;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      {converts && (
        <ChipChoice
          wrap
          label={t('amount.fixed')}
          options={SIDES.map(value => ({ value, label: t(`amount.${value}`) }))}
          value={draft.amountIs === 'received' ? 'received' : 'sent'}
          onChange={draft.fix}
        />
      )}
      <Select<Asset>
        label={t('terms.receiveIn')}
        options={FIAT_ASSETS.map(value => ({ value, label: t(`common:assets.${value}`) }))}
        value={currency}
        onChange={draft.setRecipientCurrency}
        trigger={open => (
          <Chip
            icon={ChevronDown}
            label={converts ? currency : t('amount.arrivesIn', { currency })}
            onPress={open}
          />
        )}
      />
    </View>
  );
}

/** On the review, with every currency in sight. */
export function CurrencyChoice({ draft }: { draft: Draft }) {
  const { t } = useTranslation('send');
  return (
    <ChipField<Asset>
      className="pt-4"
      label={t('terms.receiveIn')}
      options={FIAT_ASSETS.map(value => ({ value, label: value }))}
      value={draft.recipientCurrency}
      onChange={draft.setRecipientCurrency}
    />
  );
}
