import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';
import { FactRow } from '@/components/shared/fact-row.component';
import { Icon } from '@/components/shared/icon.component';
import { Text } from '@/components/shared/text.component';

interface Props {
  label: string;
  value: string;
  note?: string;
  onPress: () => void;
}

/** A fact on the review that the sender can change. */
export const ChoiceRow = ({ label, value, note, onPress }: Props) => (
  <Pressable
    role="button"
    aria-label={`${label}: ${value}`}
    onPress={onPress}
    className="active:opacity-60"
  >
    <FactRow
      label={label}
      note={note}
      value={
        <View className="flex-row items-center gap-1">
          <Text variant="smallStrong" tone="link" className="shrink">
            {value}
          </Text>
          <Icon icon={ChevronDown} size={16} tone="link" />
        </View>
      }
    />
  </Pressable>
);
