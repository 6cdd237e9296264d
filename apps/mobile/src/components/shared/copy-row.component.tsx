import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCopy } from '@/hooks/useCopy';
import { Icon } from './icon.component';
import { Text } from './text.component';

interface Props {
  label: string;
  value: string;
  /** What is copied, if not what is shown: an IBAN without its spaces. */
  copies?: string;
}

export function CopyRow({ label, value, copies = value }: Props) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Pressable
      role="button"
      aria-label={`${t('copy', { what: label })}, ${value}`}
      onPress={() => copy(label, copies)}
      className="min-h-[60px] flex-row items-center gap-3 border-b border-rule py-3 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <Text variant="label">{label}</Text>
        <Text selectable tabular variant="strong">
          {value}
        </Text>
      </View>
      <Icon icon={Copy} size={18} tone="muted" />
    </Pressable>
  );
}
