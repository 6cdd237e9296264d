import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoneyBlock } from '@/hooks/useMoneyBlock';
import type { MoneyCallState } from '@/hooks/useMoneyCall';
import { useStaleRefusal } from '@/hooks/useStaleRefusal';
import { UNCONFIRMED_QUERY_KEY } from '@/hooks/useUnconfirmed';
import { Button, type ButtonProps } from './button.component';
import { Callout } from './callout.component';

/** Shows nothing unless a payment's outcome is unknown. */
export function UnconfirmedCallout() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const asking = useIsFetching({ queryKey: UNCONFIRMED_QUERY_KEY }) > 0;
  if (useMoneyBlock() !== 'unconfirmed') return null;
  return (
    <Callout
      tone="warning"
      title={t('unconfirmed.title')}
      message={t('blocked.unconfirmed')}
      action={{
        label: t('tryAgain'),
        busy: asking,
        onPress: () => void client.refetchQueries({ queryKey: UNCONFIRMED_QUERY_KEY }),
      }}
    />
  );
}

interface Props extends ButtonProps {
  call: MoneyCallState;
  /** What the form holds. A refusal is cleared when this changes. */
  terms?: unknown;
}

/** The button of a money call, with why it is blocked or was refused above it. */
export function MoneyAction({ call, terms, label, disabled, ...button }: Props) {
  const { t } = useTranslation();
  const block = useMoneyBlock();
  const { error, isPending } = call;
  useStaleRefusal(call, terms);
  return (
    <View className="gap-2">
      <UnconfirmedCallout />
      {block === 'offline' && (
        <Callout tone="warning" icon={WifiOff} message={t('blocked.offline')} />
      )}
      {block === 'unverified' && (
        <Callout title={t('verifyIdentity')} message={t('blocked.unverified')} />
      )}
      {error && !block && <Callout tone="error" message={error.message} />}
      <Button
        {...button}
        label={error?.code === 'not_sent' ? t('tryAgain') : label}
        busy={isPending || button.busy}
        disabled={disabled || block !== null}
      />
    </View>
  );
}
