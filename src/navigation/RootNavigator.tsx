import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../constants/theme';
import { useHasRide, useSetting } from '../hooks/useAppData';
import { BeforeRideScreen } from '../screens/BeforeRideScreen';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { CheckpointEditorScreen } from '../screens/CheckpointEditorScreen';
import { ConsentScreen } from '../screens/ConsentScreen';
import { DriverNoteScreen } from '../screens/DriverNoteScreen';
import { ExportRideLogScreen } from '../screens/ExportRideLogScreen';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { HelperEditorScreen } from '../screens/HelperEditorScreen';
import { HelpersScreen } from '../screens/HelpersScreen';
import { ManageTripsScreen } from '../screens/ManageTripsScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { ResetPinScreen } from '../screens/ResetPinScreen';
import { RideScreen } from '../screens/RideScreen';
import { RideDetailScreen } from '../screens/RideDetailScreen';
import { RideHistoryScreen } from '../screens/RideHistoryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StopDetailScreen } from '../screens/StopDetailScreen';
import { TripEditorScreen } from '../screens/TripEditorScreen';
import type { RootStackParamList } from '../types/navigation';
import { CaregiverGuard } from './CaregiverGuard';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="StopDetail" component={StopDetailScreen} />
    <Stack.Screen name="BeforeRide" component={BeforeRideScreen} />
    <Stack.Screen name="Practice" component={PracticeScreen} />
    <Stack.Screen name="ResetPin" component={ResetPinScreen} />
    <Stack.Group
      screenLayout={({ children, navigation }) => (
        <CaregiverGuard onBack={() => navigation.popTo('Tabs')}>{children}</CaregiverGuard>
      )}
    >
      <Stack.Screen name="ManageTrips" component={ManageTripsScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="CheckpointEditor" component={CheckpointEditorScreen} />
      <Stack.Screen name="Helpers" component={HelpersScreen} />
      <Stack.Screen name="HelperEditor" component={HelperEditorScreen} />
      <Stack.Screen name="DriverNote" component={DriverNoteScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />
      <Stack.Screen name="ExportRideLog" component={ExportRideLogScreen} />
      <Stack.Screen name="RideHistory" component={RideHistoryScreen} />
      <Stack.Screen name="RideDetail" component={RideDetailScreen} />
    </Stack.Group>
  </>
);

// A ride and first run are each the only route, so that nothing can navigate away from them.
function getScreens(hasRide: boolean, isFirstRunComplete: boolean) {
  if (hasRide) return <Stack.Screen name="Ride" component={RideScreen} options={{ animation: 'none' }} />;
  if (!isFirstRunComplete) return <Stack.Screen name="FirstRun" component={FirstRunScreen} />;
  return MAIN_SCREENS;
}

export function RootNavigator() {
  const hasRide = useHasRide();
  const isFirstRunComplete = useSetting('isFirstRunComplete');
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {getScreens(hasRide, isFirstRunComplete)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
