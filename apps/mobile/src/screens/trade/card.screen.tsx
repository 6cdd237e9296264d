import { cardApi } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '@/api/useApi';
import { useApiMutation } from '@/api/useApiMutation';
import { MoneyAction } from '@/components/shared/money-action.component';
import { QueryState } from '@/components/shared/query-state.component';
import { Screen } from '@/components/shared/screen.component';
import { Skeleton } from '@/components/shared/skeleton.component';
import { Text } from '@/components/shared/text.component';
import { CardControls, LinkedWalletPicker } from '@/components/trade/card-controls.component';
import { CardFace } from '@/components/trade/card-face.component';
import { useWallet } from '@/hooks/useWallets';
import { showFeeRate } from '@/locales/rates';
import { useUser } from '@/state/session.state';

export function CardScreen() {
  const { t } = useTranslation('trade');
  const held = useApi(cardApi.read);
  const [asset, setAsset] = useState<Asset>(useUser().homeCurrency);
  const wallet = useWallet(asset);
  const request = useApiMutation(cardApi.request, {
    summary: t('card.requestSummary', { asset }),
    onError: 'inline',
  });

  return (
    <Screen
      beta
      title={t('card.title')}
      onRefresh={held.refetch}
      footer={
        held.data?.card === null && (
          <MoneyAction
            call={request}
            label={t('card.request')}
            disabled={!wallet}
            onPress={() => wallet && request.mutate({ body: { walletId: wallet.id } })}
          />
        )
      }
    >
      <QueryState query={held} skeleton={<Skeleton className="h-[212px]" />}>
        {({ card }) => (
          <View className="gap-5">
            <CardFace card={card ?? undefined} />
            {card ? (
              <CardControls card={card} />
            ) : (
              <LinkedWalletPicker value={asset} onChange={chosen => setAsset(chosen.asset)} />
            )}
            <Text variant="small" tone="muted">
              {t('card.pitch', { percent: showFeeRate('exchange') })}
            </Text>
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
