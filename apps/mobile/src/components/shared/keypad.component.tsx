import Delete from 'lucide-react-native/icons/delete';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View, useWindowDimensions } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon, type Glyph } from './icon.component';
import { Text } from './text.component';

const ROWS = ['123', '456', '789'];
const SHORT_SCREEN = 700;
const KEY_TEXT = { fontSize: 24, lineHeight: 32 };

/** An invisible text field lies over the drawn figure, for hardware keys, paste and screen readers. */
export const UNSEEN_FIELD = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  margin: 0,
  // iOS sends no touches to a view with a lower opacity.
  opacity: Platform.OS === 'web' ? 0 : 0.02,
  color: 'transparent',
  borderBottomWidth: 0,
} as const;

interface Face {
  label: string;
  /** What the key shows, if not its label. */
  face?: Glyph | string;
}

const Key = memo(function Key({
  name,
  label,
  face = label,
  onPress,
}: Face & { name: string; onPress: (name: string) => void }) {
  const height = useWindowDimensions().height < SHORT_SCREEN ? 'h-11' : 'h-16';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(name)}
      className={`flex-1 items-center justify-center rounded active:bg-chip ${height}`}
    >
      {typeof face === 'string' ? (
        <Text variant="heading" maxFontSizeMultiplier={1.3} style={KEY_TEXT}>
          {face}
        </Text>
      ) : (
        <Icon icon={face} size={24} />
      )}
    </Pressable>
  );
});

interface Props {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key left of zero. */
  corner?: Face & { onPress: () => void };
}

export function Keypad(props: Props) {
  const { t } = useTranslation();
  const { corner } = props;

  // One handler for the keypad's life, so that typing redraws no key.
  const latest = useRef(props);
  latest.current = props;
  const press = useCallback((name: string) => {
    haptics.tap();
    if (name === 'delete') latest.current.onDelete();
    else if (name === 'corner') latest.current.corner?.onPress();
    else latest.current.onDigit(name);
  }, []);

  const digit = (name: string) => <Key key={name} name={name} label={name} onPress={press} />;
  return (
    <View>
      {ROWS.map(row => (
        <View key={row} className="flex-row">
          {[...row].map(digit)}
        </View>
      ))}
      <View className="flex-row">
        {corner ? (
          <Key name="corner" label={corner.label} face={corner.face} onPress={press} />
        ) : (
          <View className="flex-1" />
        )}
        {digit('0')}
        <Key name="delete" label={t('deleteDigit')} face={Delete} onPress={press} />
      </View>
    </View>
  );
}
