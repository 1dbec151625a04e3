import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { HelpButton } from '../components/Common/HelpButton';
import { Screen } from '../components/Common/Screen';
import { contentStyles } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { CaregiverNotices } from '../components/Trips/CaregiverNotices';
import { TripGroupCards } from '../components/Trips/TripGroupCards';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../constants/typography';
import { groupTrips } from '../controllers/TripCard/groupTrips';
import { useCaregiverNotices } from '../hooks/Trips/useCaregiverNotices';
import { useIsCaregiverMode, useTrips } from '../hooks/useAppData';
import { useAppNavigation } from '../hooks/useAppNavigation';

// About three cards fill a screen.
const INITIAL_GROUP_COUNT = 4;

export function TripsScreen() {
  const navigation = useAppNavigation();
  const groups = groupTrips(useTrips());
  const isCaregiverMode = useIsCaregiverMode();
  const notices = useCaregiverNotices();

  return (
    <Screen
      header={<Header title="Trips" subtitle="Where are you going?" icon="bus" action={<HelpButton />} />}
      footer={
        isCaregiverMode && (
          <Button
            label="Add trip"
            icon="add"
            variant={groups.length === 0 ? 'filled' : 'outlined'}
            maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
            onPress={() => navigation.navigate('TripEditor', {})}
          />
        )
      }
    >
      <FlatList
        data={groups}
        keyExtractor={(group) => group.trip.id}
        renderItem={({ item }) => <TripGroupCards group={item} />}
        initialNumToRender={INITIAL_GROUP_COUNT}
        tabIndex={0}
        contentContainerStyle={contentStyles.padded}
        ListHeaderComponent={notices.length > 0 ? <CaregiverNotices kinds={notices} /> : null}
        ListEmptyComponent={
          <View style={styles.empty}>
            <StateCard
              icon="bus"
              title="Ask your helper to add a trip"
              message="Your trips will show here."
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});
