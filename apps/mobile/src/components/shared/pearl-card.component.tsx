import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { PEARL } from '@/theme/palette';
import { Themed } from '@/theme/themed.component';

const { face, shine, lavender, ice, cream, peach, pink, stripFrom, stripTo } = PEARL;

/** Rings spreading from beyond one corner, as light does across mother-of-pearl. */
const RINGS = [
  [0.2, ice],
  [0.29, lavender],
  [0.35, pink],
  [0.41, peach],
  [0.47, cream],
  [0.55, shine],
  [0.66, face],
  [0.78, cream],
  [0.85, peach],
  [0.91, pink],
  [0.96, lavender],
  [1, ice],
] as const;

function Fill({ paint }: { paint: (id: string) => ReactNode }) {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 350 170" preserveAspectRatio="none">
        <Defs>{paint(id)}</Defs>
        <Rect width={350} height={170} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const pearl = (id: string) => (
  <RadialGradient
    id={id}
    gradientUnits="userSpaceOnUse"
    cx={440}
    cy={-70}
    fx={440}
    fy={-70}
    r={520}
  >
    {RINGS.map(([offset, color]) => (
      <Stop key={offset} offset={offset} stopColor={color} />
    ))}
  </RadialGradient>
);

const charcoal = (id: string) => (
  <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
    <Stop offset={0} stopColor={stripFrom} />
    <Stop offset={1} stopColor={stripTo} />
  </LinearGradient>
);

/** A pearly face over a charcoal strip. */
export function PearlCard({ strip, children }: { strip: ReactNode; children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-2xl">
      <Themed scheme="pearl" className="min-h-[156px] justify-between gap-4 px-5 pb-4 pt-5">
        <Fill paint={pearl} />
        {children}
      </Themed>
      <Themed
        scheme="dark"
        className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5 py-3"
      >
        <Fill paint={charcoal} />
        {strip}
      </Themed>
    </View>
  );
}
