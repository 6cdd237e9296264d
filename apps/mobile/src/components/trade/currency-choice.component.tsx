import { FIAT_ASSETS, type FiatAsset } from '@florin/money';
import { View } from 'react-native';
import { ChipChoice } from '@/components/shared/chip.component';
import { Text } from '@/components/shared/text.component';

const OPTIONS = FIAT_ASSETS.map(value => ({ value, label: value }));

interface Props {
  label: string;
  value: FiatAsset;
  onChange: (currency: FiatAsset) => void;
}

export const CurrencyChoice = (choice: Props) => (
  <View className="gap-1">
    <Text variant="label">{choice.label}</Text>
    <ChipChoice wrap options={OPTIONS} {...choice} />
  </View>
);
