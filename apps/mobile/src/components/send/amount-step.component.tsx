import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { AmountKeypad } from '@/components/shared/amount-keypad.component';
import { Button } from '@/components/shared/button.component';
import { Chip, ChipRow } from '@/components/shared/chip.component';
import { UnconfirmedCallout } from '@/components/shared/money-action.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import type { Draft } from '@/hooks/send/useDraft';
import type { Preview } from '@/hooks/send/usePreview';
import { useWallets } from '@/hooks/useWallets';
import { showMoney } from '@/locales/numbers';
import type { Prefill } from '@/navigation/params/send';
import { ConversionChoice } from './conversion-choice.component';
import { PayeeBar } from './payee-bar.component';
import { PriceStrip } from './price.component';
import { RecentPeople } from './recent-people.component';

/** Below this width, the word “Balance” would push the next chip onto another line. */
const NARROW_WIDTH = 375;

interface Props {
  draft: Draft;
  preview: Preview;
  onChoosePayee: () => void;
  onPickPayee: (payee: Prefill) => void;
  onNext: () => void;
}

export function AmountStep({ draft, preview, onChoosePayee, onPickPayee, onNext }: Props) {
  const { t } = useTranslation(['send', 'common', 'bank']);
  const { amount, currency, balance, payee, dispatch } = draft;
  const setText = (text: string) => void dispatch({ type: 'amountTyped', text });
  const assets = useWallets().data?.items.map(wallet => wallet.asset) ?? [currency];

  // Check the balance here only until there is a payee. After that the preview does, with the fee.
  const checksBalance = !payee && !draft.schedule;
  const missing =
    checksBalance && amount.minor && balance !== undefined ? amount.minor - balance : 0n;
  const refusal = preview.error?.isFinal ? preview.error.message : undefined;
  const error =
    missing > 0n ? t('amount.short', { missing: showMoney(missing, currency) }) : refusal;
  const canGoOn = draft.hasAmount && !error;
  const isShort = missing > 0n || preview.error?.code === 'insufficient_funds';
  const isDated = draft.schedule?.frequency === 'once';
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const next = () => canGoOn && onNext();

  return (
    <Screen
      scroll={false}
      footer={
        <>
          <UnconfirmedCallout />
          <Button label={t('common:continue')} disabled={!canGoOn} onPress={next} />
        </>
      }
    >
      <PayeeBar payee={payee} frequency={draft.schedule?.frequency} onPress={onChoosePayee} />
      {!payee && <RecentPeople onPick={onPickPayee} />}
      <AmountKeypad amount={{ ...amount, setText }} error={error} onSubmit={next}>
        <View className="w-full">
          {draft.canConvert && <ConversionChoice draft={draft} />}
          <ChipRow wrap centred>
            <WalletPicker
              label={t('amount.from')}
              assets={assets}
              value={currency}
              onChange={chosen =>
                dispatch({ type: 'currencyChosen', currency: chosen, text: amount.text })
              }
              trigger={open => (
                <Chip
                  icon={ChevronDown}
                  label={
                    balance === undefined
                      ? currency
                      : t(isNarrow ? 'amount.balanceAlone' : 'amount.balance', {
                          balance: showMoney(balance, currency),
                        })
                  }
                  onPress={open}
                />
              )}
            />
            {(isShort || isDated) && (
              <Chip
                role="checkbox"
                selected={isDated}
                label={t('bank:when.payLater')}
                onPress={() =>
                  dispatch({
                    type: 'scheduleChosen',
                    schedule: isDated ? undefined : { frequency: 'once' },
                  })
                }
              />
            )}
            <Chip
              role="checkbox"
              label={t('amount.everything')}
              disabled={!balance}
              selected={draft.amountIs === 'everything'}
              onPress={() =>
                draft.amountIs === 'everything'
                  ? setText('')
                  : dispatch({ type: 'everythingChosen' })
              }
            />
          </ChipRow>
        </View>
        {payee && <PriceStrip preview={preview} />}
      </AmountKeypad>
    </Screen>
  );
}
