import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CaregiverScreen } from '../screens/CaregiverScreen';
import { NearbyStopsScreen } from '../screens/NearbyStopsScreen';
import { TripsScreen } from '../screens/TripsScreen';
import type { TabParamList } from '../types/navigation';
import { CaregiverGuard } from './CaregiverGuard';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="NearbyStops" component={NearbyStopsScreen} />
      <Tab.Screen
        name="Caregiver"
        component={CaregiverScreen}
        layout={({ children }) => <CaregiverGuard>{children}</CaregiverGuard>}
      />
    </Tab.Navigator>
  );
}
