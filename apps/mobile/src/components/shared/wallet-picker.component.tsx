import type { Wallet } from '@florin/contract';
import type { Asset } from '@florin/money';
import { useTranslation } from 'react-i18next';
import { useWallets } from '@/hooks/useWallets';
import { showMoney } from '@/locales/numbers';
import { AssetIcon } from './asset-icon.component';
import { Select, type SelectProps } from './select.component';

interface Props<A extends Asset> extends Omit<SelectProps<A>, 'options'> {
  /** The assets on offer, each shown with the user's balance. */
  assets: readonly A[];
}

/** With a plain space, a coin's code that does not fit drops to the next line whole. */
function showBalance(wallets: Wallet[], asset: Asset) {
  const balance = wallets.find(wallet => wallet.asset === asset)?.balance ?? 0n;
  return showMoney(balance, asset).replace(/\s(?=[A-Z]+$)/, ' ');
}

export function WalletPicker<A extends Asset>({ assets, ...select }: Props<A>) {
  const { t } = useTranslation();
  const wallets = useWallets().data?.items;
  const translateAsset = (asset: Asset) => t(`assets.${asset}`);
  const options = assets.map(asset => ({
    value: asset,
    label: translateAsset(asset),
    subtitle: wallets && showBalance(wallets, asset),
    leading: <AssetIcon asset={asset} size={36} />,
  }));
  return <Select placeholder={t('chooseWallet')} options={options} {...select} />;
}
