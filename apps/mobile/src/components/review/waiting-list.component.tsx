import { WAITING_KINDS, type QueueCounts, type WaitingKind } from '@florin/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/shared/badge.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import { useOpenOnDesk } from '@/hooks/review/useOpenOnDesk';
import type { QueueView } from '@/hooks/review/useQueues';
import { showNumber } from '@/locales/numbers';
import { guardPress } from '@/state/double-tap.state';

/** Until this work is done, money or a legal duty is at risk. */
const URGENT: WaitingKind[] = ['sanctionsMatches', 'heldPrices', 'differences', 'staleStatements'];

interface Props {
  counts: QueueCounts;
  onShowQueue: (view: QueueView) => void;
}

/** Every kind of work that waits, with how much of it. */
export function WaitingList({ counts, onShowQueue }: Props) {
  const { t } = useTranslation(['desk', 'review']);
  const open = useOpenOnDesk();
  const openers: Record<WaitingKind, () => void> = {
    transfers: () => onShowQueue('transfers'),
    kyc: () => onShowQueue('kyc'),
    reports: () => onShowQueue('reports'),
    sanctionsMatches: () => open('ReviewMatches'),
    bankExceptions: () => open('BankExceptions'),
    heldPrices: () => open('ReviewPrices'),
    corrections: () => open('ReviewCorrections'),
    differences: () => open('ReviewBooks'),
    staleStatements: () => open('ReviewBooks'),
    offerReports: () => open('Catalogue', { shown: 'reported' }),
  };
  const kinds = WAITING_KINDS.filter(kind => counts[kind] > 0);

  return (
    <View className="pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t(kinds.length > 0 ? 'waiting.title' : 'waiting.nothing')}
        </Text>
        {counts.overdue > 0 && (
          <Badge tone="negative" label={t('review:overdueCount', { count: counts.overdue })} />
        )}
      </View>
      {kinds.map(kind => {
        const words = { kind: t(`waiting.kinds.${kind}`), total: showNumber(counts[kind]) };
        return (
          <Pressable
            key={kind}
            role="button"
            aria-label={t('waiting.row', words)}
            onPress={guardPress(openers[kind])}
            className="min-h-11 flex-row items-center gap-2 border-b border-rule active:opacity-60"
          >
            <Text variant="smallStrong" className="flex-1">
              {words.kind}
            </Text>
            <Badge tone={URGENT.includes(kind) ? 'warning' : 'muted'} label={words.total} />
            <Icon icon={ChevronRight} size={18} tone="muted" />
          </Pressable>
        );
      })}
    </View>
  );
}
