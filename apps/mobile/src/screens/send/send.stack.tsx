import type { SendParams } from '@/navigation/params/send';
import type { AreaRoutes } from '@/navigation/routes';
import { FeesScreen } from './fees.screen';
import { PaymentScreen } from './payment.screen';
import { ReceiveScreen } from './receive.screen';
import {
  PayAgainScreen,
  EnterAmountScreen,
  ChooseRecipientScreen,
  ConfirmPaymentScreen,
  NewStandingOrderScreen,
  SendScreen,
} from './send.screen';

export const sendRoutes: AreaRoutes<SendParams> = {
  Send: { component: SendScreen, link: 'pay', access: 'verified' },
  PayAgain: { component: PayAgainScreen, access: 'verified' },
  NewStandingOrder: { component: NewStandingOrderScreen, access: 'verified' },
  EnterAmount: { component: EnterAmountScreen, access: 'verified' },
  ChooseRecipient: { component: ChooseRecipientScreen, access: 'verified' },
  ConfirmPayment: { component: ConfirmPaymentScreen, access: 'verified' },
  Payment: { component: PaymentScreen, link: 'payments/:transferId', access: 'verified' },
  Receive: { component: ReceiveScreen, link: 'receive', access: 'verified' },
  Fees: { component: FeesScreen, link: 'fees' },
};
