import type { SendParams } from '@/navigation/params/send';
import type { AreaStack } from '@/navigation/routes';
import { FeesScreen } from './fees.screen';
import { PaymentScreen } from './payment.screen';
import { ReceiveScreen } from './receive.screen';
import { PayAgainScreen, SendScreen } from './send.screen';

export const sendStack: AreaStack<SendParams> = {
  Send: { component: SendScreen, link: 'pay', access: 'verified' },
  PayAgain: { component: PayAgainScreen, access: 'verified' },
  Payment: { component: PaymentScreen, link: 'payments/:transferId', access: 'verified' },
  Receive: { component: ReceiveScreen, link: 'receive', access: 'verified' },
  Fees: { component: FeesScreen, link: 'fees' },
};
