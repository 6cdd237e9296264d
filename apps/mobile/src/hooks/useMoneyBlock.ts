import { useUnconfirmedPayment } from '@/api/money-call';
import { useUser } from '@/state/session.state';
import { useOnline } from './useOnline';

/** Why money cannot move just now, or null if it can. Its words are `blocked.<reason>`. */
export function useMoneyBlock() {
  const online = useOnline();
  const { kycStatus } = useUser();
  const unconfirmed = useUnconfirmedPayment(state => state.unconfirmedKey !== null);
  if (unconfirmed) return 'unconfirmed';
  if (!online) return 'offline';
  return kycStatus === 'passed' ? null : 'unverified';
}
