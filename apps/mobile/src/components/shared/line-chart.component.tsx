import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { haptics } from '@/platform/haptics';
import { useColors } from '@/theme/themed.component';

const INSET = 6;

interface Props {
  /** Evenly spaced in time. */
  values: readonly number[];
  /** What the line shows, for those who cannot see it. */
  label: string;
  /** The index under the finger, and null once it lifts. */
  onRead?: (index: number | null) => void;
  height?: number;
}

export function LineChart({ values, label, onRead, height = 160 }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<number | null>(null);

  const x = scaleLinear([0, values.length - 1], [INSET, width - INSET]).clamp(true);
  const y = scaleLinear([Math.min(...values), Math.max(...values)], [height - INSET, INSET]);
  const marked = held ?? values.length - 1;
  const markedValue = values[marked];

  const hold = (index: number | null) => {
    if (index === held) return;
    if (held === null) haptics.tap();
    setHeld(index);
    onRead?.(index);
  };
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    hold(Math.round(x.invert(nativeEvent.locationX)));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => values.length > 0}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={() => hold(null)}
      onResponderTerminate={() => hold(null)}
    >
      {width > 0 && markedValue !== undefined && (
        <Svg width={width} height={height} style={{ pointerEvents: 'none' }}>
          {held !== null && (
            <Line x1={x(held)} x2={x(held)} y1={0} y2={height} stroke={colors.outline} />
          )}
          <Polyline
            points={values.map((value, index) => `${x(index)},${y(value)}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={x(marked)} cy={y(markedValue)} r={4} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
