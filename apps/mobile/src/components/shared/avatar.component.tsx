import { View } from 'react-native';
import { PALETTES, PEARL } from '@/theme/palette';
import { Text } from './text.component';

const TINTS = [PEARL.lavender, PEARL.ice, PEARL.peach, PEARL.pink];

export function Disc({ sign, tint, size }: { sign: string; tint?: string; size: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint }}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{
          color: PALETTES.pearl.ink,
          fontSize: size * (sign.length > 1 ? 0.36 : 0.44),
          lineHeight: size * 0.6,
        }}
      >
        {sign}
      </Text>
    </View>
  );
}

/** A person's or a firm's initials. A name always gets the same tint. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const initials = name.split(/[\s_]+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const seed = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (
    <Disc
      sign={initials.slice(0, 2).join('').toUpperCase()}
      tint={TINTS[seed % TINTS.length]}
      size={size}
    />
  );
}
