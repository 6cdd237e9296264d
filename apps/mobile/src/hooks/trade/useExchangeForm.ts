import { ASSETS, FIAT_ASSETS, largestAffordable, toMinor, type Asset } from '@florin/money';
import { useState } from 'react';
import { useAmount } from '@/hooks/useAmount';
import { useService } from '@/hooks/useService';
import { useWallets } from '@/hooks/useWallets';
import { useUser } from '@/state/session.state';

/** Two different assets and an amount of the first. `wanted` may come from a link, unchecked. */
export function useExchangeForm(wanted?: string) {
  const { homeCurrency } = useUser();
  const wallets = useWallets();
  const assets: readonly Asset[] = useService().has('crypto') ? ASSETS : FIAT_ASSETS;
  const [{ from, to }, setPair] = useState<{ from: Asset; to: Asset }>(() => {
    const first = assets.find(asset => asset === wanted) ?? homeCurrency;
    const other = first === 'GBP' ? 'EUR' : 'GBP';
    return { from: first, to: first === homeCurrency ? other : homeCurrency };
  });
  const amount = useAmount(from);
  const balance = wallets.data?.items.find(wallet => wallet.asset === from)?.balance ?? '0';
  const most = largestAffordable('exchange', toMinor(balance, from), from);

  /** The amount is cleared with its asset, so that 100 pounds never becomes 100 bitcoin. */
  function choose(pair: { from: Asset; to: Asset }) {
    if (pair.from !== from) amount.setText('');
    setPair(pair);
  }

  return {
    wallets,
    assets,
    from,
    to,
    amount,
    most,
    isShort: amount.minor !== undefined && amount.minor > most,
    setFrom: (asset: Asset) => choose({ from: asset, to: asset === to ? from : to }),
    setTo: (asset: Asset) => choose({ from: asset === from ? to : from, to: asset }),
    swap: () => choose({ from: to, to: from }),
  };
}
