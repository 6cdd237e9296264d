import { isAsset } from '@florin/money';
import { ActivityLog } from '@/components/activity/activity-log.component';
import { NothingHere } from '@/components/frame/gate.component';
import type { ScreenProps } from '@/navigation/routes';

export const WalletLogScreen = ({ route: { params } }: ScreenProps<'WalletLog'>) =>
  isAsset(params.asset) ? <ActivityLog asset={params.asset} /> : <NothingHere />;
