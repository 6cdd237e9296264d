import { beforeAll } from 'vitest';
import { addFictionalCatalogue } from '#service/catalogue/fictional/fictional.service';
import { succeed, type Customer } from './client';
import { useTestApi } from './test-api';

/** The API with the fictional catalogue, a reviewer and a UK customer. */
export function useTestMarket() {
  const api = useTestApi();
  const market = {
    api,
    reviewer: {} as Customer,
    customer: {} as Customer,
    search: async (query: string): Promise<any[]> =>
      (await succeed(market.customer.get(`/market-offers?${query}`))).items,
    /** The operator's view of the offer with this code. */
    kept: async (code: string) =>
      (await succeed(market.reviewer.get(`/admin/market-offers?q=${code}`))).items[0],
    edit: async (code: string, cells: object) =>
      market.reviewer.patch(`/admin/market-offers/${(await market.kept(code)).id}`, { cells }),
  };
  beforeAll(async () => {
    await addFictionalCatalogue(api.context);
    market.reviewer = await api.reviewer();
    market.customer = await api.customer();
  });
  return market;
}
