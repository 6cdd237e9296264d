import { checkReference } from '@florin/banking';
import type { Asset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '@/components/shared/amount-field.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { Sheet } from '@/components/shared/sheet.component';
import { TextField } from '@/components/shared/text-field.component';
import { useAmount } from '@/hooks/useAmount';
import { useWallets } from '@/hooks/useWallets';

export interface Ask {
  currency?: Asset;
  amount?: string;
  reference?: string;
}

interface Props {
  open: boolean;
  initialCurrency: Asset;
  onClose: () => void;
  onAsk: (ask: Ask) => void;
}

/** The amount and reference that a payment link fills in. Either may be left empty. */
export function AskSheet({ open, initialCurrency, onClose, onAsk }: Props) {
  const { t } = useTranslation(['send', 'common']);
  const assets = useWallets().data?.items.map(wallet => wallet.asset) ?? [initialCurrency];
  const [currency, setCurrency] = useState(initialCurrency);
  const [text, setText] = useState('');
  const amount = useAmount(currency);
  const reference = checkReference('florin', text);
  const isValid = !amount.error && reference.isOk();

  function update() {
    if (!isValid) return;
    onAsk({ currency, amount: amount.decimal, reference: reference.value });
    onClose();
  }

  return (
    <Sheet
      open={open}
      title={t('receive.ask')}
      onClose={onClose}
      footer={<Button label={t('receive.update')} disabled={!isValid} onPress={update} />}
    >
      <View className="gap-4 pt-2">
        <ChipChoice
          label={t('receive.wallet')}
          options={assets.map(value => ({ value, label: value }))}
          value={currency}
          onChange={setCurrency}
        />
        <AmountField
          autoFocus
          label={t('common:amount')}
          amount={amount}
          onSubmitEditing={update}
        />
        <TextField
          label={t('review.reference')}
          placeholder={t('review.optional')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={update}
          error={reference.isErr() ? reference.error.message : undefined}
        />
      </View>
    </Sheet>
  );
}
