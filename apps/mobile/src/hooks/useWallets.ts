import { walletsApi } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useApi } from '@/api/useApi';

export const useWallets = () => useApi(walletsApi.list, {}, { staleTime: 2000 });

export const useWallet = (asset: Asset) =>
  useWallets().data?.items.find(wallet => wallet.asset === asset);
