import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireSignIn } from '../features/account/signIn/RequireSignIn';
import { followEarlyDestination, navigationRef } from '../lib/navigate';
import type { RootParams } from '../lib/routes';
import { JoinScreen } from '../screens/JoinScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { colors } from '../theme';
import { HiddenWhenAway, STACK_PRESENTATION } from './HiddenWhenAway';
import { inner, useInnerScreensReady } from './inner';
import { linking } from './linking';
import { Tabs } from './Tabs';
import { useReturnToForYou } from './useReturnToForYou';

const Stack = createNativeStackNavigator<RootParams>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent } };

function frame({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return (
    <HiddenWhenAway>{route.name === 'TableLink' ? children : <RequireSignIn>{children}</RequireSignIn>}</HiddenWhenAway>
  );
}

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  useReturnToForYou();
  useInnerScreensReady();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={followEarlyDestination}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }} screenLayout={frame}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Composer" component={inner.ComposerScreen} />
        <Stack.Screen name="PingStatus" component={inner.PingStatusScreen} />
        <Stack.Screen name="MyPings" component={inner.MyPingsScreen} />
        <Stack.Screen name="WantList" component={inner.WantListScreen} />
        <Stack.Screen name="PasteWants" component={inner.PasteWantsScreen} />
        <Stack.Screen name="ShowMap" component={inner.ShowMapScreen} />
        <Stack.Screen name="Inventory" component={inner.InventoryScreen} />
        <Stack.Screen name="Deals" component={inner.DealsScreen} />
        <Stack.Screen name="VendorPage" component={inner.VendorPageScreen} />
        <Stack.Screen name="RateBuyers" component={inner.RateBuyersScreen} />
        <Stack.Screen name="Results" component={inner.ResultsScreen} />
        <Stack.Screen name="Xp" component={inner.XpScreen} />
        <Stack.Screen name="Inbox" component={inner.InboxScreen} />
        <Stack.Screen name="About" component={inner.AboutScreen} />
        <Stack.Screen name="SubmitShow" component={inner.SubmitShowScreen} />
        <Stack.Screen name="Organizer" component={inner.OrganizerScreen} />
        <Stack.Screen name="OrganizerShow" component={inner.OrganizerShowScreen} />
        <Stack.Screen name="ShowSettings" component={inner.ShowSettingsScreen} />
        <Stack.Screen name="Admin" component={inner.AdminScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="TableLink" component={inner.TableLinkScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
