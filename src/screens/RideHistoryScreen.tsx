import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../components/Common/AppText';
import { Header } from '../components/Common/Header';
import { PillButton } from '../components/Common/PillButton';
import { Screen } from '../components/Common/Screen';
import { contentStyles, ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { ProgressSummary } from '../components/RideHistory/ProgressSummary';
import { RideLogStatus } from '../components/RideHistory/RideLogStatus';
import { RideRow } from '../components/RideHistory/RideRow';
import { colors, spacing } from '../constants/theme';
import { useRideDeletion } from '../hooks/RideHistory/useRideDeletion';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useContainer } from '../hooks/useContainer';
import type { ScreenProps } from '../types/navigation';
import { formatCount } from '../utils/formatCount';

export function RideHistoryScreen({ navigation }: ScreenProps<'RideHistory'>) {
  const { status, value: rideLogs, reloadValue } = useAsyncValue(useContainer().rideLogs.loadRideLogs);
  const confirmDeletion = useRideDeletion(reloadValue);

  function renderContent() {
    if (status !== 'ready') return <RideLogStatus status={status} onRetry={reloadValue} />;
    if (rideLogs.length === 0) {
      return (
        <ScrollContent isCentered>
          <StateCard
            icon="stats-chart"
            title="No rides yet"
            message="After a ride, come back here to see how it went. Practice rides are not listed."
          />
        </ScrollContent>
      );
    }
    return (
      <FlatList
        data={rideLogs}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentStyles.padded}
        ListHeaderComponentStyle={styles.listHeader}
        // Deleting all sits above the list, which can be too long to scroll to its end.
        ListHeaderComponent={
          <>
            <ProgressSummary rideLogs={rideLogs} />
            <View style={styles.headingRow}>
              <AppText role="heading" variant="label" color={colors.textSecondary}>
                {formatCount(rideLogs.length, 'ride')}
              </AppText>
              <PillButton
                label="Delete all"
                accessibilityLabel="Delete all rides"
                icon="trash"
                color={colors.red}
                backgroundColor={colors.redTint}
                onPress={() => confirmDeletion('all')}
              />
            </View>
          </>
        }
        renderItem={({ item }) => (
          <RideRow rideLog={item} onPress={() => navigation.navigate('RideDetail', { rideId: item.id })} />
        )}
      />
    );
  }

  return (
    <Screen header={<Header title="Ride history" onBack={navigation.goBack} />}>{renderContent()}</Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.lg },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
