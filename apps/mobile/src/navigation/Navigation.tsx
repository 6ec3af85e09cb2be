import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBacks, Page } from '../components/ui';
import { Door } from '../features/sign-in/Door';
import { followEarlyDestination, navigationRef } from '../lib/navigate';
import type { RootParams } from '../lib/routes';
import { ComposerScreen } from '../screens/ComposerScreen';
import { DealsScreen } from '../screens/DealsScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { InventoryScreen } from '../screens/InventoryScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { MyPingsScreen } from '../screens/MyPingsScreen';
import { PingStatusScreen } from '../screens/PingStatusScreen';
import { ShowMapScreen } from '../screens/ShowMapScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { XpScreen } from '../screens/XpScreen';
import { colors } from '../theme';
import { linking } from './linking';
import { Tabs } from './Tabs';
import { useReturnToForYou } from './useReturnToForYou';

// A browser fetches these when they are first opened. Whatever must open offline is imported above.
const AboutScreen = lazy(async () => ({ default: (await import('../screens/AboutScreen')).AboutScreen }));
const AdminScreen = lazy(async () => ({ default: (await import('../screens/AdminScreen')).AdminScreen }));
const OrganizerScreen = lazy(async () => ({ default: (await import('../screens/OrganizerScreen')).OrganizerScreen }));
const OrganizerShowScreen = lazy(async () => ({
  default: (await import('../screens/OrganizerShowScreen')).OrganizerShowScreen,
}));
const ShowSettingsScreen = lazy(async () => ({
  default: (await import('../screens/ShowSettingsScreen')).ShowSettingsScreen,
}));
const SubmitShowScreen = lazy(async () => ({
  default: (await import('../screens/SubmitShowScreen')).SubmitShowScreen,
}));
const TableLinkScreen = lazy(async () => ({ default: (await import('../screens/TableLinkScreen')).TableLinkScreen }));

const Stack = createNativeStackNavigator<RootParams>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent } };

const opening = (
  <Page title="">
    <CardBacks />
  </Page>
);

function frame({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  const screen = <Suspense fallback={opening}>{children}</Suspense>;
  return route.name === 'TableLink' ? screen : <Door>{screen}</Door>;
}

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  useReturnToForYou();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={followEarlyDestination}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={frame}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Composer" component={ComposerScreen} />
        <Stack.Screen name="PingStatus" component={PingStatusScreen} />
        <Stack.Screen name="MyPings" component={MyPingsScreen} />
        <Stack.Screen name="ShowMap" component={ShowMapScreen} />
        <Stack.Screen name="Inventory" component={InventoryScreen} />
        <Stack.Screen name="Deals" component={DealsScreen} />
        <Stack.Screen name="Xp" component={XpScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SubmitShow" component={SubmitShowScreen} />
        <Stack.Screen name="Organizer" component={OrganizerScreen} />
        <Stack.Screen name="OrganizerShow" component={OrganizerShowScreen} />
        <Stack.Screen name="ShowSettings" component={ShowSettingsScreen} />
        <Stack.Screen name="Admin" component={AdminScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="TableLink" component={TableLinkScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
