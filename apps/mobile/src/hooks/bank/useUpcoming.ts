import { standingOrdersApi } from '@florin/contract';
import { useApi } from '@/api/useApi';
import { useUser } from '@/state/session.state';

export const useUpcoming = () =>
  useApi(standingOrdersApi.upcoming, {}, { enabled: useUser().kycStatus === 'passed' });
