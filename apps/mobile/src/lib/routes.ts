import type { DealListName, FoundCard, Ware } from '@card-show/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type TabParams = {
  ForYou: { sheet?: 'raffle' } | undefined;
  Search: undefined;
  Vendor: { tab?: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Composer: { card: FoundCard };
  PingStatus: { pingId: string };
  MyPings: undefined;
  WantList: undefined;
  PasteWants: undefined;
  Walk: undefined;
  Stop: undefined;
  PullList: { dealId: string };
  ShowMap: { vendorId?: string; tableId?: string; pingId?: string; sells?: Ware } | undefined;
  Inventory: undefined;
  Deals: { list?: DealListName } | undefined;
  VendorPage: { vendorId: string };
  RateBuyers: undefined;
  Results: undefined;
  Xp: undefined;
  Inbox: undefined;
  About: undefined;
  SubmitShow: undefined;
  Organizer: undefined;
  OrganizerShow: { showId: string; tab?: string };
  ShowSettings: { showId?: string } | undefined;
  Admin: undefined;
  Join: { code: string };
  StaffInvite: { token: string };
  TableLink: { token: string };
  /** Asks a signed-out visitor to sign in, then returns to the screen below. */
  SignIn: undefined;
};

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

type ScreenParams = TabParams & StackParams;
export type ScreenName = keyof ScreenParams;

/** Any screen with its parameters, as plain data that an alert can carry. */
export type Destination = {
  [S in ScreenName]: undefined extends ScreenParams[S]
    ? { screen: S; params?: ScreenParams[S] }
    : { screen: S; params: ScreenParams[S] };
}[ScreenName];

export interface ScreenProps<S extends ScreenName> {
  route: RouteProp<ScreenParams, S>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
