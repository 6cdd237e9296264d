import { walletsApi } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useApi } from '@/api/useApi';

const PRICES_MOVE_MS = 60_000;

export const useWallets = () =>
  useApi(walletsApi.list, {}, { staleTime: 2000, refetchInterval: PRICES_MOVE_MS });

export const useWallet = (asset: Asset) =>
  useWallets().data?.items.find(wallet => wallet.asset === asset);
