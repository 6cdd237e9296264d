import type { PreviewRequest } from '@florin/contract';
import { isFiat, toMinor } from '@florin/money';
import { useWallets } from '@/hooks/useWallets';
import { usePreview } from './usePreview';

/**
 * What a payment that its wallet cannot cover would cost from the fullest other wallet, if that one
 * can pay. Its amount must be what the payee gets.
 */
export function useOtherWallet(unpaid: PreviewRequest | undefined) {
  const wallets = useWallets().data;
  const [fullest] = (wallets?.items ?? [])
    .filter(({ asset }) => isFiat(asset) && asset !== unpaid?.currency)
    .map(({ asset, homeValue }) => ({
      asset,
      worth: toMinor(homeValue ?? '0', wallets?.homeCurrency ?? asset),
    }))
    .filter(({ worth }) => worth > 0n)
    .sort((a, b) => Number(b.worth - a.worth));
  const { terms, isSettled } = usePreview(
    unpaid && fullest ? { ...unpaid, currency: fullest.asset, amountIs: 'received' } : undefined,
  );
  return isSettled ? terms : undefined;
}
