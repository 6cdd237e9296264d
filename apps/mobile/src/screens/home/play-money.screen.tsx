import { sandboxApi } from '@florin/contract';
import { ASSETS, type Asset } from '@florin/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountKeypad } from '@/components/shared/amount-keypad.component';
import { Chip } from '@/components/shared/chip.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useAmount } from '@/hooks/useAmount';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { showMoney } from '@/locales/numbers';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

export function PlayMoneyScreen({ route }: ScreenProps<'PlayMoney'>) {
  const { t } = useTranslation(['home', 'common']);
  const { homeCurrency } = useUser();
  const [asset, setAsset] = useState<Asset>(
    ASSETS.find(known => known === route.params?.asset) ?? homeCurrency,
  );
  const amount = useAmount(asset);
  const deposit = useMoneyCall(sandboxApi.deposit);
  const { decimal } = amount;

  const add = () => {
    if (decimal) void deposit.send({ body: { asset, amount: decimal } });
  };
  const label = decimal ? t('add.confirm', { amount: showMoney(decimal, asset) }) : t('add.play');

  return (
    <Screen
      scroll={false}
      title={t('add.play')}
      subtitle={t('add.playHint')}
      footer={
        <MoneyAction
          call={deposit}
          terms={[asset, decimal]}
          label={label}
          disabled={!decimal}
          onPress={add}
        />
      }
    >
      <AmountKeypad amount={amount} onSubmit={add}>
        <WalletPicker
          label={t('add.wallet')}
          assets={ASSETS}
          value={asset}
          onChange={setAsset}
          trigger={open => (
            <Chip label={t(`common:assets.${asset}`)} icon={ChevronDown} onPress={open} />
          )}
        />
      </AmountKeypad>
    </Screen>
  );
}
