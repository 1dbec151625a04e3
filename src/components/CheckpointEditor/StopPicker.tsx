import { FlatList, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useEditorBackHandler } from '../../hooks/TripEditor/useEditorBackHandler';
import type { Stop } from '../../types/transit';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../Common/AppText';
import { Header } from '../Common/Header';
import { Screen } from '../Common/Screen';
import { contentStyles } from '../Common/ScrollContent';
import { ChoiceCard } from '../TripEditor/ChoiceCard';

/** `stops` begins with the boarding stop, which is not offered. */
type StopPickerProps = { stops: Stop[]; onPick(stop: Stop): void; onBack(): void };

/** Positions a checkpoint without the map or GPS. */
export function StopPicker({ stops, onPick, onBack }: StopPickerProps) {
  useEditorBackHandler(onBack);

  return (
    <Screen header={<Header title="Near which stop?" subtitle="Stops on this trip" onBack={onBack} />}>
      <FlatList
        data={stops.slice(1)}
        // A loop can visit a stop twice, so its id is not unique.
        keyExtractor={(_, index) => String(index)}
        contentContainerStyle={[contentStyles.padded, styles.list]}
        renderItem={({ item: stop, index }) => {
          const detail = `${formatCount(index + 1, 'stop')} after getting on`;
          return (
            <ChoiceCard label={`${stop.name}. ${detail}`} onPress={() => onPick(stop)}>
              <AppText variant="label">{stop.name}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {detail}
              </AppText>
            </ChoiceCard>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
