import { depositAddressesApi } from '@florin/contract';
import type { CryptoAsset } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { Callout } from '@/components/shared/callout.component';
import { CopyRow } from '@/components/shared/copy-row.component';
import { FactRow } from '@/components/shared/fact-row.component';
import { QrCode } from '@/components/shared/qr-code.component';
import { QueryState } from '@/components/shared/query-state.component';

export function DepositAddress({ asset }: { asset: CryptoAsset }) {
  const { t } = useTranslation('lending');
  const query = useApi(depositAddressesApi.get, { params: { asset } }, { staleTime: Infinity });
  return (
    <QueryState query={query} quiet>
      {({ qualifiedAddress, chain, network }) => {
        const isTest = network === 'test';
        return (
          <View>
            <Callout
              tone="warning"
              className="mb-2"
              title={isTest ? t('deposit.testTitle') : undefined}
              message={isTest ? t('deposit.test') : t('deposit.only', { asset })}
            />
            <QrCode value={qualifiedAddress} label={t('deposit.code', { asset })} />
            <CopyRow label={t('deposit.address')} value={qualifiedAddress} />
            <FactRow
              label={t('deposit.network')}
              value={t(`deposit.${isTest ? 'testNetworks' : 'chains'}.${chain}`)}
            />
          </View>
        );
      }}
    </QueryState>
  );
}
