import type { Asset } from '@florin/money';

export type HomeParams = {
  Wallet: { asset: Asset };
  AddMoney: { asset?: Asset } | undefined;
  PlayMoney: { asset?: Asset } | undefined;
  Inbox: undefined;
  Identity: undefined;
  ChangePin: undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  Devices: undefined;
};
