import type { LogEntry } from '@florin/contract';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '@/components/shared/text.component';
import { RailItem, type DotState } from '@/components/shared/timeline.component';
import { showDateTime } from '@/locales/dates';
import { showMoney } from '@/locales/numbers';

/** An action that is not listed has the plain `done` dot. */
const DOTS: Partial<Record<LogEntry['action'], DotState>> = {
  approved: 'positive',
  reimbursed: 'positive',
  confirmed_price: 'positive',
  credit_customer: 'positive',
  confirm_paid: 'positive',
  signed_off: 'positive',
  rejected: 'failed',
  declined: 'failed',
  discarded_price: 'failed',
  refund: 'failed',
  restricted: 'failed',
  freeze: 'failed',
  proposed: 'upcoming',
  reopen: 'upcoming',
  viewed_customer: 'upcoming',
  warned: 'upcoming',
  held_price: 'upcoming',
  viewed_document: 'upcoming',
  viewed_selfie: 'upcoming',
};

interface Props {
  entry: LogEntry;
  first: boolean;
  last: boolean;
  /** Opens the entry's case, if it has a screen. */
  onPress?: () => void;
}

export function LogRow({ entry, first, last, onPress }: Props) {
  const { t } = useTranslation('reviewLog');
  const { action, caseKind, customerHandle, reviewerHandle, money, note, at } = entry;
  const subject = t(`subjects.${caseKind}`, {
    customerHandle: customerHandle ?? '',
    context: customerHandle ? 'customer' : undefined,
  });
  return (
    <RailItem state={DOTS[action] ?? 'done'} first={first} last={last}>
      <Pressable
        role={onPress && 'button'}
        disabled={!onPress}
        className="py-3 active:opacity-60"
        onPress={onPress}
      >
        <Text variant="strong">{t(`actions.${action}`)}</Text>
        {caseKind !== 'price' && <Text variant="small">{subject}</Text>}
        {money && (
          <Text variant="smallStrong" tabular>
            {[showMoney(money.amount, money.currency), money.counterparty]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {t(reviewerHandle ? 'by' : 'byCommand', {
            reviewerHandle: reviewerHandle ?? '',
            when: showDateTime(at),
          })}
        </Text>
        {!!note && (
          <Text variant="small" className="mt-2 rounded bg-chip p-3">
            {note}
          </Text>
        )}
      </Pressable>
    </RailItem>
  );
}
