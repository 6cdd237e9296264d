import { describeRecipient } from '@florin/banking';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/shared/avatar.component';
import { ChipRow } from '@/components/shared/chip.component';
import { Text } from '@/components/shared/text.component';
import { toPrefill, usePayees } from '@/hooks/send/usePayees';
import type { Prefill } from '@/navigation/params/send';
import { guardPress } from '@/state/double-tap.state';

const SHOWN = 8;

/** Whoever was paid last, one tap from the amount. */
export function RecentPeople({ onPick }: { onPick: (payee: Prefill) => void }) {
  const { t } = useTranslation('send');
  const recent = (usePayees().data?.items ?? [])
    .flatMap(payee => (payee.lastPaidAt ? [{ ...payee, lastPaidAt: payee.lastPaidAt }] : []))
    .sort((a, b) => b.lastPaidAt.localeCompare(a.lastPaidAt))
    .slice(0, SHOWN);
  if (recent.length === 0) return null;
  return (
    <ChipRow>
      {recent.map(payee => (
        <Pressable
          key={describeRecipient(payee.to)}
          role="button"
          aria-label={t('amount.pick', { name: payee.name, account: describeRecipient(payee.to) })}
          onPress={guardPress(() => onPick(toPrefill(payee)))}
          className="w-[72px] items-center gap-1 pt-3 active:opacity-60"
        >
          <Avatar name={payee.name} />
          <Text variant="caption" numberOfLines={1} className="max-w-full">
            {payee.name}
          </Text>
        </Pressable>
      ))}
    </ChipRow>
  );
}
