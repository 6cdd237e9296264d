import type { ActivityParams } from '@/navigation/params/activity';
import type { AreaStack } from '@/navigation/routes';

export const activityStack: AreaStack<ActivityParams> = {
  Receipt: { component: () => null, link: 'receipts/:transactionId', access: 'verified' },
  Statement: { component: () => null, link: 'statement/:currency', access: 'verified' },
};
