import type { ActivityParams } from '@/navigation/params/activity';
import type { AreaRoutes } from '@/navigation/routes';
import { ReceiptScreen } from './receipt.screen';
import { StatementScreen } from './statement.screen';
import { WalletLogScreen } from './wallet-log.screen';

export const activityRoutes: AreaRoutes<ActivityParams> = {
  Receipt: { component: ReceiptScreen, link: 'receipts/:transactionId', access: 'verified' },
  Statement: { component: StatementScreen, link: 'statement/:currency', access: 'verified' },
  WalletLog: { component: WalletLogScreen, link: 'wallets/:asset/activity', access: 'verified' },
};
