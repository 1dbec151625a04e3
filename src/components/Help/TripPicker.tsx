import { FlatList, StyleSheet } from 'react-native';

import { circleSizes, radii } from '../../constants/theme';
import { useTrips } from '../../hooks/useAppData';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { Trip } from '../../types/records';
import { Header } from '../Common/Header';
import { Photo } from '../Common/Photo';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { ChoiceRow } from './ChoiceRow';

type TripPickerProps = { onSelect(trip: Trip): void; onBack(): void };

export function TripPicker({ onSelect, onBack }: TripPickerProps) {
  const trips = useTrips();
  useBackHandler(onBack);

  return (
    <Screen header={<Header title="Where are you going?" onBack={onBack} />}>
      <FlatList
        data={trips}
        contentContainerStyle={contentStyles.padded}
        renderItem={({ item: trip }) => (
          <ChoiceRow
            label={trip.name}
            picture={
              <Photo photoFile={trip.destinationPhotoFile} subject="destination" style={styles.photo} />
            }
            onPress={() => onSelect(trip)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: circleSizes.lg, height: circleSizes.lg, borderRadius: radii.control },
});
