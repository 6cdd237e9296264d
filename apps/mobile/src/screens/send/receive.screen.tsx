import { buildPaymentLink } from '@florin/banking';
import { bankAccountsApi } from '@florin/contract';
import { CRYPTO_ASSETS, isAsset, isFiat, type CryptoAsset } from '@florin/money';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { DepositAddress } from '@/components/lending/deposit-address.component';
import { BankDetails } from '@/components/send/bank-details.component';
import { PaymentCode } from '@/components/send/payment-code.component';
import { Button } from '@/components/shared/button.component';
import { ChipChoice } from '@/components/shared/chip.component';
import { ListRow } from '@/components/shared/list-row.component';
import { Awaiting } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { WalletPicker } from '@/components/shared/wallet-picker.component';
import { useService } from '@/hooks/useService';
import { useShareLink } from '@/hooks/useShareLink';
import type { ScreenProps } from '@/navigation/routes';
import { useUser } from '@/state/session.state';

type ReceiveMethod = 'florin' | 'bank' | 'crypto';

export function ReceiveScreen({ route, navigation }: ScreenProps<'Receive'>) {
  const { t } = useTranslation(['send', 'requests']);
  const { handle } = useUser();
  const { query, service, has } = useService();
  const given = route.params?.asset;
  const asset = given && isAsset(given) ? given : undefined;
  const givenCoin = asset && !isFiat(asset) ? asset : undefined;

  const [method, setMethod] = useState<ReceiveMethod>(
    givenCoin && has('crypto') ? 'crypto' : 'florin',
  );
  const [coin, setCoin] = useState<CryptoAsset>(givenCoin ?? 'BTC');
  const methods: ReceiveMethod[] = has('crypto')
    ? ['florin', 'bank', 'crypto']
    : ['florin', 'bank'];
  // If the reference cannot be read, the link still works for a payer who is on Florin.
  const payIn = useApi(bankAccountsApi.payInDetails, {});
  const link =
    service &&
    !payIn.isLoading &&
    buildPaymentLink(service.publicUrl, { handle, currency: asset }, payIn.data?.reference);

  const share = useShareLink(t('receive.link'));

  const footer = method === 'florin' && link && (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('receive.share')}
        onPress={() => share(link)}
      />
      <Button
        label={t('requests:request')}
        onPress={() => navigation.navigate('NewRequest', { asset })}
      />
    </>
  );

  return (
    <Screen title={t('receive.title')} footer={footer}>
      <ChipChoice
        label={t('receive.ways')}
        options={methods.map(value => ({ value, label: t(`receive.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'florin' &&
        (link ? <PaymentCode link={link} /> : <Awaiting query={service ? payIn : query} />)}
      {method === 'florin' && (
        <>
          <ListRow
            icon={Split}
            title={t('requests:split')}
            onPress={() => navigation.navigate('NewSplit', { asset })}
          />
          <ListRow
            icon={HandCoins}
            title={t('requests:title')}
            onPress={() => navigation.navigate('Requests')}
          />
        </>
      )}
      {method === 'bank' && <BankDetails />}
      {method === 'crypto' && (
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
    </Screen>
  );
}
