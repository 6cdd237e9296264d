import type { QueryClient } from '@tanstack/react-query';

const READS = { queryKey: ['GET'] };

/** Reads everything again. A first read still under way would keep its older answer, so it ends. */
export const refreshAll = (client: QueryClient) =>
  void client.cancelQueries(READS).then(() => client.invalidateQueries(READS));
