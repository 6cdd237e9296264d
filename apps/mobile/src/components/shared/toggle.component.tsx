import { Pressable, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { PALETTES } from '@/theme/palette';
import { ListRow, type ListRowProps } from './list-row.component';

const KNOB = { backgroundColor: PALETTES.light.ground };

interface Props extends Pick<ListRowProps, 'subtitle' | 'icon' | 'disabled'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch from edge to edge. */
export function Toggle({ label, value, onChange, ...row }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => {
        haptics.tap();
        onChange(!value);
      }}
      className="active:opacity-60"
    >
      <ListRow
        {...row}
        title={label}
        trailing={
          <View
            className={`w-12 rounded-full p-[3px] ${value ? 'items-end bg-accent' : 'items-start bg-outline'}`}
          >
            <View className="h-[22px] w-[22px] rounded-full" style={KNOB} />
          </View>
        }
      />
    </Pressable>
  );
}
