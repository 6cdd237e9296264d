import type { Asset } from '@florin/money';
import { ASSET_MARKS } from '@/theme/asset-marks';
import { Disc } from './avatar.component';

export const AssetIcon = ({ asset, size = 40 }: { asset: Asset; size?: number }) => (
  <Disc {...ASSET_MARKS[asset]} size={size} />
);
