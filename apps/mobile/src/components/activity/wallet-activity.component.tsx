import type { Wallet } from '@florin/contract';

/** One wallet's latest transactions, with their heading, inside Wallet Detail's scroll view. */
export const WalletActivity = (_props: { wallet: Wallet }) => null;
