import { useMemo } from 'react';

import { LockButton } from '../components/Caregiver/LockButton';
import { AppText } from '../components/Common/AppText';
import { Card } from '../components/Common/Card';
import { Header } from '../components/Common/Header';
import { ListRow } from '../components/Common/ListRow';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { CaregiverNotices } from '../components/Trips/CaregiverNotices';
import { colors } from '../constants/theme';
import { doesLegMatchSchedule } from '../controllers/Transit/tripLegs';
import { useCaregiverNotices } from '../hooks/Trips/useCaregiverNotices';
import { useHelpers, useSchedule, useSetting, useTrips } from '../hooks/useAppData';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { SavedTrip } from '../types/records';
import type { Schedule } from '../types/transit';
import { formatCount } from '../utils/formatCount';

function describeTrips(schedule: Schedule, trips: SavedTrip[]): string {
  if (trips.length === 0) return 'None yet';
  const flaggedCount = trips.filter((trip) => !doesLegMatchSchedule(schedule, trip)).length;
  const tripCount = formatCount(trips.length, 'trip');
  return flaggedCount === 0
    ? tripCount
    : `${tripCount}, ${formatCount(flaggedCount, 'needs', 'need')} fixing`;
}

export function CaregiverScreen() {
  const navigation = useAppNavigation();
  const schedule = useSchedule();
  const trips = useTrips();
  const tripsDetail = useMemo(() => describeTrips(schedule, trips), [schedule, trips]);
  const helperCount = useHelpers().length;
  const driverCardNote = useSetting('driverCardNote');
  const noticeKinds = useCaregiverNotices();

  return (
    <Screen
      header={<Header title="Caregiver" subtitle="Unlocked" icon="lock-open" action={<LockButton />} />}
    >
      <ScrollContent>
        <CaregiverNotices kinds={noticeKinds} />
        <Card>
          <ListRow
            icon="bus"
            title="Trips"
            detail={tripsDetail}
            onPress={() => navigation.navigate('ManageTrips')}
          />
          <ListRow
            icon="people"
            iconColor={colors.blue}
            title="Helpers"
            detail={helperCount === 0 ? 'None yet' : formatCount(helperCount, 'helper')}
            onPress={() => navigation.navigate('Helpers')}
          />
          <ListRow
            icon="id-card"
            iconColor={colors.brown}
            title="Driver card note"
            detail={driverCardNote === '' ? 'Add a line for the driver' : 'Added'}
            onPress={() => navigation.navigate('DriverNote')}
          />
        </Card>
        <Card>
          <ListRow
            icon="stats-chart"
            iconColor={colors.green}
            title="Ride history"
            detail="See how rides went"
            onPress={() => navigation.navigate('RideHistory')}
          />
          <ListRow
            icon="settings"
            iconColor={colors.navy}
            title="Settings"
            detail="Alerts, text size, PIN and data"
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        <AppText variant="caption" color={colors.textSecondary} align="center">
          This locks again when a ride starts, or after 5 minutes without a touch.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
