import { View } from 'react-native';
import QRCodeStyled from 'react-native-qrcode-styled';
import { PALETTES } from '@/theme/palette';

// Scanners need dark on light, whatever the scheme.
const { ink, ground } = PALETTES.light;

export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number;
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-2xl p-4"
      style={{ backgroundColor: ground }}
    >
      <QRCodeStyled
        data={value}
        size={size}
        color={ink}
        pieceBorderRadius="50%"
        pieceScale={0.95}
        outerEyesOptions={{ borderRadius: '28%' }}
        innerEyesOptions={{ borderRadius: '28%' }}
      />
    </View>
  );
}
