import type { Feature } from '@florin/contract';
import type { NavigatorScreenParams, PathConfig } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './params/account';
import type { ActivityParams } from './params/activity';
import type { BankParams } from './params/bank';
import type { CatalogueParams } from './params/catalogue';
import type { CustomersParams } from './params/customers';
import type { HomeParams } from './params/home';
import type { LendingParams } from './params/lending';
import type { MarketplaceParams } from './params/marketplace';
import type { RequestsParams } from './params/requests';
import type { ReviewParams } from './params/review';
import type { SendParams } from './params/send';
import type { SupportParams } from './params/support';
import type { TradeParams } from './params/trade';

export type TabParams = {
  Wallets: undefined;
  Activity: undefined;
  Marketplace: undefined;
  Review: undefined;
  Profile: undefined;
};

export type AreaParams = AccountParams &
  ActivityParams &
  BankParams &
  CatalogueParams &
  CustomersParams &
  HomeParams &
  LendingParams &
  MarketplaceParams &
  RequestsParams &
  ReviewParams &
  SendParams &
  SupportParams &
  TradeParams;

export type RootParams = AreaParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

/** Who may open a screen, and the feature that the API must offer for it. */
export interface AccessRequirements {
  access?: 'verified' | 'uk' | 'reviewer';
  feature?: Feature;
}

export interface Route<Name extends keyof RootParams> extends AccessRequirements {
  component: ComponentType<ScreenProps<Name>>;
  /** Its path in links. Params from a link are unchecked strings, whatever their type says. */
  link?: string | Pick<PathConfig<RootParams>, 'path' | 'parse' | 'stringify'>;
}

/** An area's screens in the root stack. */
export type AreaRoutes<Params> = { [Name in keyof Params & keyof RootParams]: Route<Name> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
