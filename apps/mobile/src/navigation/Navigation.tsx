import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequireSignIn } from '../features/account/signIn/RequireSignIn';
import { followEarlyDestination, navigationRef } from '../lib/navigate';
import type { RootParams } from '../lib/routes';
import { AboutScreen } from '../screens/AboutScreen';
import { AdminScreen } from '../screens/AdminScreen';
import { ComposerScreen } from '../screens/ComposerScreen';
import { DealsScreen } from '../screens/DealsScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { InventoryScreen } from '../screens/InventoryScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { MyPingsScreen } from '../screens/MyPingsScreen';
import { OrganizerScreen } from '../screens/OrganizerScreen';
import { OrganizerShowScreen } from '../screens/OrganizerShowScreen';
import { PasteWantsScreen } from '../screens/PasteWantsScreen';
import { PingStatusScreen } from '../screens/PingStatusScreen';
import { PullListScreen } from '../screens/PullListScreen';
import { RateBuyersScreen } from '../screens/RateBuyersScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { ShowMapScreen } from '../screens/ShowMapScreen';
import { ShowSettingsScreen } from '../screens/ShowSettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StaffInviteScreen } from '../screens/StaffInviteScreen';
import { StopScreen } from '../screens/StopScreen';
import { SubmitShowScreen } from '../screens/SubmitShowScreen';
import { TableLinkScreen } from '../screens/TableLinkScreen';
import { VendorPageScreen } from '../screens/VendorPageScreen';
import { WalkScreen } from '../screens/WalkScreen';
import { WantListScreen } from '../screens/WantListScreen';
import { XpScreen } from '../screens/XpScreen';
import { colors } from '../theme';
import { HiddenWhenAway, STACK_PRESENTATION } from './HiddenWhenAway';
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
        <Stack.Screen name="Composer" component={ComposerScreen} />
        <Stack.Screen name="PingStatus" component={PingStatusScreen} />
        <Stack.Screen name="MyPings" component={MyPingsScreen} />
        <Stack.Screen name="Walk" component={WalkScreen} />
        <Stack.Screen name="Stop" component={StopScreen} />
        <Stack.Screen name="PullList" component={PullListScreen} />
        <Stack.Screen name="WantList" component={WantListScreen} />
        <Stack.Screen name="PasteWants" component={PasteWantsScreen} />
        <Stack.Screen name="ShowMap" component={ShowMapScreen} />
        <Stack.Screen name="Inventory" component={InventoryScreen} />
        <Stack.Screen name="Deals" component={DealsScreen} />
        <Stack.Screen name="VendorPage" component={VendorPageScreen} />
        <Stack.Screen name="RateBuyers" component={RateBuyersScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Xp" component={XpScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SubmitShow" component={SubmitShowScreen} />
        <Stack.Screen name="Organizer" component={OrganizerScreen} />
        <Stack.Screen name="OrganizerShow" component={OrganizerShowScreen} />
        <Stack.Screen name="ShowSettings" component={ShowSettingsScreen} />
        <Stack.Screen name="Admin" component={AdminScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="StaffInvite" component={StaffInviteScreen} />
        <Stack.Screen name="TableLink" component={TableLinkScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
