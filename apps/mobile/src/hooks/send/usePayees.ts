import { payeesApi } from '@florin/contract';
import { useApi } from '@/api/useApi';

export const usePayees = () => useApi(payeesApi.list, {});
