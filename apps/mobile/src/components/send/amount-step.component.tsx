import { describeRecipient } from '@florin/banking';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountKeypad } from '@/components/shared/amount-keypad.component';
import { Avatar } from '@/components/shared/avatar.component';
import { Button } from '@/components/shared/button.component';
import { Chip, ChipChoice } from '@/components/shared/chip.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import type { Draft } from '@/hooks/send/useDraft';
import { usePreview } from '@/hooks/send/usePreview';
import { useWallets } from '@/hooks/useWallets';
import { showMoney } from '@/locales/numbers';
import { CurrencyChoice, TermsStrip } from './terms.component';

const SIDES = ['sent', 'received'] as const;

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
    <Screen footer={<Button label={t('common:continue')} disabled={!canGoOn} onPress={next} />}>
      {payee ? (
        <ListRow
          leading={<Avatar name={payee.name} />}
          title={payee.name}
          subtitle={describeRecipient(payee.to)}
          trailing={t('amount.change')}
          onPress={onChoosePayee}
        />
      ) : (
        <ListRow icon={UserRound} title={t('amount.choose')} onPress={onChoosePayee} />
      )}
      <CurrencyChoice draft={draft} />
      <AmountKeypad amount={amount} error={error} onSubmit={next}>
        {draft.recipientCurrency !== currency && (
          <ChipChoice
            wrap
            label={t('amount.fixed')}
            options={SIDES.map(value => ({ value, label: t(`amount.${value}`) }))}
            value={draft.amountIs === 'received' ? 'received' : 'sent'}
            onChange={draft.fix}
          />
        )}
        <View className="flex-row flex-wrap justify-center gap-x-2">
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
                    : t('amount.wallet', { balance: showMoney(balance, currency) })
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
        </View>
        {payee && <TermsStrip preview={preview} />}
      </AmountKeypad>
    </Screen>
  );
}
