import { walletsApi, type Wallets } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useApi } from '@/api/useApi';

const PRICES_MOVE_MS = 60_000;

/** The app needs only the day. The exact time would make every reply redraw every balance. */
const roundTimeToHour = (wallets: Wallets) => ({
  ...wallets,
  asOf: wallets.asOf.replace(/:.*/, ':00:00Z'),
});

export const useWallets = () =>
  useApi(
    walletsApi.list,
    {},
    { staleTime: 2000, refetchInterval: PRICES_MOVE_MS, select: roundTimeToHour },
  );

export const useWallet = (asset: Asset) =>
  useWallets().data?.items.find(wallet => wallet.asset === asset);
