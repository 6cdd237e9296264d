import { FIAT_ASSETS, type FiatAsset } from '@florin/money';
import { ChipField } from '@/components/shared/chip-field.component';

const OPTIONS = FIAT_ASSETS.map(value => ({ value, label: value }));

interface Props {
  label: string;
  value: FiatAsset;
  onChange: (currency: FiatAsset) => void;
}

export const CurrencyChoice = (choice: Props) => <ChipField wrap options={OPTIONS} {...choice} />;
