import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { UnderMenu, UnderPill } from '../components/ui/clearance';
import { selectHasPingsHere } from '../features/collector/myPings/MyPingsShortcut';
import { useAppSelector } from '../hooks/store';
import type { TabParams } from '../lib/routes';
import { ForYouScreen } from '../screens/ForYouScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VendorScreen } from '../screens/VendorScreen';
import { FloatingMenu } from './FloatingMenu';
import { HiddenWhenAway } from './HiddenWhenAway';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <UnderMenu value>
      <UnderPill value={useAppSelector(selectHasPingsHere)}>
        <Tab.Navigator
          tabBar={(props) => <FloatingMenu {...props} />}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <HiddenWhenAway>{children}</HiddenWhenAway>}
        >
          <Tab.Screen name="ForYou" component={ForYouScreen} />
          <Tab.Screen name="Search" component={SearchScreen} />
          <Tab.Screen name="Vendor" component={VendorScreen} initialParams={{ tab: 'incoming' }} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </UnderPill>
    </UnderMenu>
  );
}
