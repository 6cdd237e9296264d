import type { MoneyRequest } from '@florin/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtherWalletOffer } from '@/components/send/other-wallet-offer.component';
import { PriceFigures, RateRow } from '@/components/send/price.component';
import { WarningsPanel } from '@/components/send/warnings-panel.component';
import { Button } from '@/components/shared/button.component';
import { Callout } from '@/components/shared/callout.component';
import { MoneyAction } from '@/components/shared/money-action.component';
import { Screen, type ScreenLayout } from '@/components/shared/screen.component';
import { Text } from '@/components/shared/text.component';
import { usePayRequest } from '@/hooks/requests/usePayRequest';
import { useRequestAction } from '@/hooks/requests/useRequestAction';
import { showMoney } from '@/locales/numbers';

interface Props extends ScreenLayout {
  request: MoneyRequest;
  /** Reads the request again. */
  onRefresh: () => Promise<unknown>;
}

/** An open request's screen for whoever may pay it. It is also the payment's review. */
export function IncomingRequest({ request, children, ...screen }: Props) {
  const { t } = useTranslation(['requests', 'common', 'send']);
  const { navigate } = useNavigation();
  const decline = useRequestAction('decline', request.id);
  const { wallet, otherTerms, preview, ...paying } = usePayRequest(request, screen.onRefresh);
  const { terms, error } = preview;

  const footer = (
    <>
      {terms && <PriceFigures isRuled preview={preview} />}
      {preview.isExpired ? (
        <Button
          label={t('send:review.refresh')}
          busy={!preview.isSettled}
          onPress={preview.refresh}
        />
      ) : (
        <MoneyAction
          call={paying.call}
          terms={wallet}
          label={t('one.pay', { amount: showMoney(request.amount, request.currency) })}
          disabled={!paying.canPay}
          onPress={paying.pay}
        />
      )}
    </>
  );
  // A link is made to nobody in particular, so it cannot be declined.
  const actions = request.payer && (
    <View>
      <Button compact variant="link" className="px-3" {...decline} />
    </View>
  );

  return (
    <Screen {...screen} actions={actions} footer={footer}>
      {/* First, so that a small phone shows these beside the button that pays. */}
      {otherTerms && (
        <OtherWalletOffer short={wallet} terms={otherTerms} onChoose={paying.chooseWallet} />
      )}
      {error && !otherTerms && (
        <Callout
          tone="error"
          message={error.message}
          action={
            error.code === 'insufficient_funds'
              ? {
                  label: t('one.addMoney'),
                  onPress: () => navigate('AddMoney', { asset: wallet }),
                }
              : { label: t('common:tryAgain'), onPress: preview.refresh }
          }
        />
      )}
      <WarningsPanel warnings={terms?.warnings} />
      {children}
      <RateRow preview={preview} />
      <Text variant="small" tone="muted" className="pt-4">
        {t('one.caution')}
      </Text>
    </Screen>
  );
}
