import type { SendParams } from '@/navigation/params/send';
import type { AreaStack } from '@/navigation/routes';

export const sendStack: AreaStack<SendParams> = {
  Send: { component: () => null, link: 'pay', access: 'verified' },
  Payment: { component: () => null, link: 'payments/:transferId', access: 'verified' },
  Receive: { component: () => null, link: 'receive', access: 'verified' },
  Fees: { component: () => null, link: 'fees' },
};
