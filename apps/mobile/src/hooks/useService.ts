import { serviceApi, type Feature } from '@florin/contract';
import { useApi } from '@/api/useApi';

const HOUR_MS = 3_600_000;

/** The mode, the features on offer and the operator. */
export function useService() {
  const query = useApi(serviceApi.info, {}, { staleTime: HOUR_MS });
  const service = query.data;
  return {
    query,
    service,
    isSandbox: service?.mode === 'sandbox',
    has: (feature: Feature) => service?.features.includes(feature) ?? false,
  };
}
