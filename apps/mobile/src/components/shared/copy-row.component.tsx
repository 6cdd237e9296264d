import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCopy } from '@/hooks/useCopy';
import { FittedText } from './fitted-text.component';
import { Icon } from './icon.component';
import { Text } from './text.component';

/** Past this length, as with an ID, smaller text keeps it on one line. */
const LONG_VALUE = 30;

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
        <FittedText
          selectable
          tabular
          variant={value.length > LONG_VALUE ? 'smallStrong' : 'strong'}
          beside={30}
        >
          {value}
        </FittedText>
      </View>
      <Icon icon={Copy} size={18} tone="muted" />
    </Pressable>
  );
}
