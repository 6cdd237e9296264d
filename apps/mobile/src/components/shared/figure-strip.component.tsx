import { View } from 'react-native';
import { Text } from './text.component';

interface Props {
  /** Above a Confirm button, the main figure is drawn larger. */
  figures: { label: string; value: string; isMain?: boolean }[];
  /** Greys figures that are about to be replaced, or no longer hold. */
  isStale?: boolean;
  /** Draws a rule between it and the content that scrolls beneath. */
  isRuled?: boolean;
}

/** A few labelled amounts side by side, such as the fee and the total above a Confirm button. */
export const FigureStrip = ({ figures, isStale, isRuled }: Props) => (
  <View
    aria-live="polite"
    className={`flex-row flex-wrap justify-around gap-x-4 ${isRuled && figures.length > 0 ? 'border-t border-rule pt-2' : ''}`}
  >
    {figures.map(({ label, value, isMain }) => (
      <View key={label} className="max-w-full items-center">
        <Text variant="label">{label}</Text>
        <Text
          tabular
          className="my-auto"
          variant={isMain && isRuled ? 'heading' : 'smallStrong'}
          tone={isStale ? 'muted' : 'ink'}
        >
          {value}
        </Text>
      </View>
    ))}
  </View>
);
