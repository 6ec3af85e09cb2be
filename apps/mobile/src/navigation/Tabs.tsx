import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { UnderMenu, UnderPill } from '../components/ui/clearance';
import { selectHasPingsHere } from '../features/collector/myPings/MyPingsShortcut';
import { useAppSelector } from '../hooks/store';
import type { TabParams } from '../lib/routes';
import { ForYouScreen } from '../screens/ForYouScreen';
import { FloatingMenu } from './FloatingMenu';
import { HiddenWhenAway } from './HiddenWhenAway';
import { inner } from './inner';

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
          <Tab.Screen name="Search" component={inner.SearchScreen} />
          <Tab.Screen name="Vendor" component={inner.VendorScreen} initialParams={{ tab: 'incoming' }} />
          <Tab.Screen name="Settings" component={inner.SettingsScreen} />
        </Tab.Navigator>
      </UnderPill>
    </UnderMenu>
  );
}
