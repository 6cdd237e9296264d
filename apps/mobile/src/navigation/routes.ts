import type { NavigatorScreenParams, PathConfig } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Needs } from '@/hooks/useAccess';
import type { ActivityParams } from './params/activity';
import type { BankParams } from './params/bank';
import type { CatalogueParams } from './params/catalogue';
import type { HomeParams } from './params/home';
import type { LendingParams } from './params/lending';
import type { MarketplaceParams } from './params/marketplace';
import type { ReviewParams } from './params/review';
import type { SendParams } from './params/send';
import type { TradeParams } from './params/trade';

export type TabParams = {
  Wallets: undefined;
  Activity: undefined;
  Marketplace: undefined;
  Review: undefined;
  Profile: undefined;
};

export type AreaParams = ActivityParams &
  BankParams &
  CatalogueParams &
  HomeParams &
  LendingParams &
  MarketplaceParams &
  ReviewParams &
  SendParams &
  TradeParams;

export type RootParams = AreaParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export interface Route<Name extends keyof RootParams> extends Needs {
  component: ComponentType<ScreenProps<Name>>;
  /** Its path in links. Params from a link are unchecked strings, whatever their type says. */
  link?: string | Pick<PathConfig<RootParams>, 'path' | 'parse' | 'stringify'>;
}

/** An area's screens in the root stack. */
export type AreaStack<Params> = { [Name in keyof Params & keyof RootParams]: Route<Name> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
