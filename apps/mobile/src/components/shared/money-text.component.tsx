import type { Asset } from '@florin/money';
import { useWindowDimensions } from 'react-native';
import { showMoney } from '@/locales/numbers';
import { Text, type TextProps } from './text.component';

const LARGEST = 40;
const CHARACTER_WIDTH = 0.6;
const PHONE_WIDTH = 430;
const MARGINS = 80;

/** A headline figure, which shrinks to stay whole on one line. */
export function MoneyFigure({ children, ...text }: TextProps & { children: string }) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, PHONE_WIDTH) - MARGINS;
  const fontSize = Math.min(
    LARGEST * Math.min(fontScale, 1.2),
    room / (children.length * CHARACTER_WIDTH),
  );
  return (
    <Text
      variant="amount"
      tabular
      allowFontScaling={false}
      style={{ fontSize, letterSpacing: -fontSize / LARGEST }}
      {...text}
    >
      {children}
    </Text>
  );
}

interface Props extends TextProps {
  /** Minor units, or a decimal as the API gives it. */
  amount: bigint | string;
  asset: Asset;
  /** Money in gets a plus and turns green. */
  signed?: boolean;
}

export function MoneyText({ amount, asset, signed, variant = 'strong', tone, ...text }: Props) {
  const shown = showMoney(amount, asset, { signed });
  const props = { ...text, tone: tone ?? (shown.startsWith('+') ? 'positive' : 'ink') } as const;
  return variant === 'amount' ? (
    <MoneyFigure {...props}>{shown}</MoneyFigure>
  ) : (
    <Text tabular variant={variant} {...props}>
      {shown}
    </Text>
  );
}
