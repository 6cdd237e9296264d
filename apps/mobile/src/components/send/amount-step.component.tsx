import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountKeypad } from '@/components/shared/amount-keypad.component';
import { Button } from '@/components/shared/button.component';
import { Chip, ChipRow } from '@/components/shared/chip.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import type { Draft } from '@/hooks/send/useDraft';
import { usePreview } from '@/hooks/send/usePreview';
import { useWallets } from '@/hooks/useWallets';
import { showMoney } from '@/locales/numbers';
import { ConversionChoice } from './conversion-choice.component';
import { PayeeBar } from './payee-bar.component';
import { TermsStrip } from './terms.component';

interface Props {
  draft: Draft;
  onChoosePayee: () => void;
  onNext: () => void;
}

export function AmountStep({ draft, onChoosePayee, onNext }: Props) {
  const { t } = useTranslation(['send', 'common']);
  const { amount, currency, balance, payee } = draft;
  const assets = useWallets().data?.items.map(wallet => wallet.asset) ?? [currency];
  const preview = usePreview(draft.request);

  // Once the payee is known the API says what is missing, fee included.
  const missing = !payee && amount.minor && balance !== undefined ? amount.minor - balance : 0n;
  const refusal = preview.error?.isFinal ? preview.error.message : undefined;
  const error =
    missing > 0n ? t('amount.short', { missing: showMoney(missing, currency) }) : refusal;
  const canGoOn = draft.hasAmount && !error;
  const next = () => canGoOn && onNext();

  return (
    <Screen
      scroll={false}
      footer={<Button label={t('common:continue')} disabled={!canGoOn} onPress={next} />}
    >
      <PayeeBar payee={payee} onPress={onChoosePayee} />
      <AmountKeypad amount={amount} error={error} onSubmit={next}>
        <View className="w-full">
          {draft.canConvert && <ConversionChoice draft={draft} />}
          <ChipRow centred>
            <WalletPicker
              label={t('amount.from')}
              assets={assets}
              value={currency}
              onChange={draft.setCurrency}
              trigger={open => (
                <Chip
                  icon={ChevronDown}
                  label={
                    balance === undefined
                      ? currency
                      : t('amount.balance', { balance: showMoney(balance, currency) })
                  }
                  onPress={open}
                />
              )}
            />
            <Chip
              role="checkbox"
              label={t('amount.everything')}
              disabled={!balance}
              selected={draft.amountIs === 'everything'}
              onPress={() =>
                draft.amountIs === 'everything' ? amount.setText('') : draft.sendEverything()
              }
            />
          </ChipRow>
        </View>
        {payee && <TermsStrip preview={preview} />}
      </AmountKeypad>
    </Screen>
  );
}
