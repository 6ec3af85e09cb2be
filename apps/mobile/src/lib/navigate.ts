import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { Destination, RootParams, ScreenName, TabParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

const TABS: readonly ScreenName[] = ['ForYou', 'Search', 'Vendor', 'Settings'] satisfies (keyof TabParams)[];

/** A notification can be tapped before there is anything to navigate. */
let early: Destination | undefined;

/** Opens a tab or a screen from anywhere. `replace` takes the current screen out of the way back. */
export function goTo(destination: Destination, { replace = false } = {}): void {
  const { screen, params } = destination;
  if (!navigationRef.isReady()) early = destination;
  else if (TABS.includes(screen)) navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
  else navigationRef.dispatch(replace ? StackActions.replace(screen, params) : CommonActions.navigate(screen, params));
}

/** Returns to a screen below this one, or puts it in this one's place. */
export function goBackTo({ screen, params }: Destination): void {
  navigationRef.dispatch(StackActions.popTo(screen, params));
}

export function followEarlyDestination(): void {
  if (early) goTo(early);
  early = undefined;
}

export function isOpen({ screen, params = {} }: Destination): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const open: Record<string, unknown> = { ...route?.params };
  return route?.name === screen && Object.entries(params).every(([name, value]) => open[name] === value);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else goTo({ screen: 'ForYou' });
}

/** Back to For You, forgetting every screen's state. */
export function startOver(): void {
  if (navigationRef.isReady()) navigationRef.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
}
