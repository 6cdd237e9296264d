import { paymentLink } from '@florin/banking';
import { CRYPTO_ASSETS, isAsset, isFiat, type CryptoAsset } from '@florin/money';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DepositAddress } from '@/components/lending/deposit-address.component';
import { AskSheet, type Ask } from '@/components/send/ask-sheet.component';
import { BankDetails } from '@/components/send/bank-details.component';
import { PaymentCode } from '@/components/send/payment-code.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useService } from '@/hooks/useService';
import { useTask } from '@/hooks/useTask';
import type { ScreenProps } from '@/navigation/routes';
import { shareText } from '@/platform/files';
import { notify } from '@/state/notice.state';
import { useUser } from '@/state/session.state';

type Way = 'florin' | 'bank' | 'crypto';

export function ReceiveScreen({ route }: ScreenProps<'Receive'>) {
  const { t } = useTranslation(['send', 'common']);
  const { handle, homeCurrency } = useUser();
  const { query, service, has } = useService();
  const given = route.params?.asset;
  const asset = given && isAsset(given) ? given : undefined;
  const givenCoin = asset && !isFiat(asset) ? asset : undefined;

  const [way, setWay] = useState<Way>(givenCoin && has('crypto') ? 'crypto' : 'florin');
  const [coin, setCoin] = useState<CryptoAsset>(givenCoin ?? 'BTC');
  const [ask, setAsk] = useState<Ask>({ currency: asset });
  const [asking, setAsking] = useState(false);
  const ways: Way[] = has('crypto') ? ['florin', 'bank', 'crypto'] : ['florin', 'bank'];
  const link = service && paymentLink(service.publicUrl, { handle, ...ask });

  const share = useTask(async (text: string) => {
    if ((await shareText(text)) === 'copied')
      notify(t('common:copied', { what: t('receive.link') }));
  });

  const footer = way === 'florin' && link && (
    <>
      <Button
        variant="secondary"
        label={t(ask.amount || ask.reference ? 'receive.changeAsk' : 'receive.ask')}
        onPress={() => setAsking(true)}
      />
      <Button icon={Share} label={t('receive.share')} onPress={() => share.mutate(link)} />
    </>
  );

  return (
    <Screen title={t('receive.title')} footer={footer}>
      <ChipChoice
        label={t('receive.ways')}
        options={ways.map(value => ({ value, label: t(`receive.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'florin' &&
        (link ? <PaymentCode link={link} ask={ask} /> : <Awaiting query={query} />)}
      {way === 'bank' && <BankDetails />}
      {way === 'crypto' && (
        <View className="gap-4 pt-4">
          <WalletPicker
            label={t('receive.wallet')}
            assets={CRYPTO_ASSETS}
            value={coin}
            onChange={setCoin}
          />
          <DepositAddress asset={coin} />
        </View>
      )}
      <AskSheet
        open={asking}
        initialCurrency={asset ?? homeCurrency}
        onClose={() => setAsking(false)}
        onAsk={setAsk}
      />
    </Screen>
  );
}
