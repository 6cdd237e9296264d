import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View, useWindowDimensions } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon } from './icon.component';
import { Text } from './text.component';

const ROWS = ['123', '456', '789'];
const SHORT_SCREEN = 700;

/** A real field lies unseen over the drawn figure, for hardware keys, paste and screen readers. */
export const UNSEEN_FIELD = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  margin: 0,
  // iOS gives no touches to a view that is any fainter.
  opacity: Platform.OS === 'web' ? 0 : 0.02,
  color: 'transparent',
  borderBottomWidth: 0,
} as const;

interface Key {
  label: string;
  face: ReactNode;
  onPress: () => void;
}

interface Props {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key left of zero. */
  corner?: Key;
}

export function Keypad({ onDigit, onDelete, corner }: Props) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height < SHORT_SCREEN ? 'h-11' : 'h-16';

  const key = ({ label, face, onPress }: Key) => (
    <Pressable
      key={label}
      role="button"
      aria-label={label}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      className={`flex-1 items-center justify-center rounded active:bg-chip ${height}`}
    >
      {face}
    </Pressable>
  );
  const digit = (label: string) =>
    key({ label, face: <KeyFace>{label}</KeyFace>, onPress: () => onDigit(label) });

  return (
    <View>
      {ROWS.map(row => (
        <View key={row} className="flex-row">
          {[...row].map(digit)}
        </View>
      ))}
      <View className="flex-row">
        {corner ? key(corner) : <View className="flex-1" />}
        {digit('0')}
        {key({
          label: t('deleteDigit'),
          face: <Icon icon={Delete} size={24} />,
          onPress: onDelete,
        })}
      </View>
    </View>
  );
}

export const KeyFace = ({ children }: { children: string }) => (
  <Text variant="heading" maxFontSizeMultiplier={1.3} style={{ fontSize: 24, lineHeight: 32 }}>
    {children}
  </Text>
);
