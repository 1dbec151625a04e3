import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Trips: undefined;
  NearbyStops: undefined;
  Caregiver: undefined;
};

export type RootStackParamList = {
  FirstRun: undefined;
  Ride: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StopDetail: { stopId: string };
  BeforeRide: { tripId: string };
  Practice: { tripId: string };
  ResetPin: undefined;
  ManageTrips: undefined;
  /** `tripId` edits that trip; `outboundTripId` starts its return trip; neither starts a new trip. */
  TripEditor: { tripId?: string; outboundTripId?: string };
  CheckpointEditor: { checkpointId?: string };
  Helpers: undefined;
  HelperEditor: { helperId?: string };
  DriverNote: undefined;
  Settings: undefined;
  ChangePin: undefined;
  Consent: undefined;
  ExportRideLog: undefined;
  RideHistory: undefined;
  RideDetail: { rideId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
