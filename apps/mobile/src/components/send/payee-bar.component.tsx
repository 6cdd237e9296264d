import type { PayeeCheck, StandingOrder } from '@florin/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { guardPress } from '@/state/double-tap.state';

interface Props {
  payee?: PayeeCheck;
  frequency?: StandingOrder['frequency'];
  onPress: () => void;
}

/** Who is being paid, in one short row, so that the keypad stays in reach on a small phone. */
export function PayeeBar({ payee, frequency = 'once', onPress }: Props) {
  const { t } = useTranslation('send');
  return (
    <Pressable
      role="button"
      aria-label={payee ? t('amount.change', { name: payee.name }) : t('amount.choose')}
      onPress={guardPress(onPress)}
      className="min-h-11 flex-row items-center gap-3 border-b border-rule active:opacity-60"
    >
      <Text variant="label">{t(`amount.to.${frequency}`)}</Text>
      <Text variant="strong" tone="link" numberOfLines={payee ? 1 : undefined} className="flex-1">
        {payee?.name ?? t('amount.choose')}
      </Text>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Pressable>
  );
}
