import { payeesApi, type Payee } from '@florin/contract';
import { useApi } from '@/api/useApi';
import type { Prefill } from '@/navigation/params/send';

/** Every step of a payment shows payees, and one read serves them all. */
const FRESH_FOR_MS = 10_000;

export const usePayees = () => useApi(payeesApi.list, {}, { staleTime: FRESH_FOR_MS });

/** Reuses the last reference for a bank payee, such as a landlord, but not for a Florin user. */
export const toPrefill = ({ to, lastReference }: Payee): Prefill => ({
  to,
  reference: to.handle ? undefined : lastReference,
});
