import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/shared/button.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';
import type { AttentionItem } from '@/hooks/home/attention-item';
import { useMoneyAttention } from '@/hooks/home/useMoneyAttention';
import { useSecurityAttention } from '@/hooks/home/useSecurityAttention';
import { guardPress } from '@/state/double-tap.state';

/** All that needs the customer, most urgent first. With nothing, it takes no room. */
export function AttentionStrip() {
  const { t } = useTranslation('home');
  const { recoveries, reminders } = useSecurityAttention();
  const items = [...recoveries, ...useMoneyAttention(), ...reminders];
  if (items.length === 0) return null;
  return (
    <View role="region" aria-label={t('attention.label')} className="mb-4 rounded bg-chip px-3">
      {items.map((item, index) => (
        <View key={item.key} className={index > 0 ? 'border-t border-ground' : ''}>
          <AttentionRow item={item} />
        </View>
      ))}
    </View>
  );
}

function AttentionRow({ item: { icon, tone, title, message, ...item } }: { item: AttentionItem }) {
  const content = (
    <>
      <Icon icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="smallStrong">{title}</Text>
        {!!message && <Text variant="small">{message}</Text>}
        {item.action && <Button compact variant="link" className="-mb-2" {...item.action} />}
      </View>
    </>
  );
  if (!item.onPress) return <View className="flex-row gap-3 py-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={guardPress(item.onPress)}
      className="min-h-12 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {content}
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Pressable>
  );
}
