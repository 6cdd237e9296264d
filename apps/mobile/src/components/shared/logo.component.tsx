import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MARK } from '@/theme/mark';
import { useColors } from '@/theme/themed.component';

export function Logo({ size }: { size: number }) {
  const { ink, ground } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={ink} />
        <Path
          d={MARK.path}
          stroke={ground}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
