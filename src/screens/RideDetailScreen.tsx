import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { RideLogStatus } from '../components/RideHistory/RideLogStatus';
import { RideReport } from '../components/RideHistory/RideReport';
import { colors } from '../constants/theme';
import { useRideDeletion } from '../hooks/RideHistory/useRideDeletion';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useContainer } from '../hooks/useContainer';
import type { ScreenProps } from '../types/navigation';

export function RideDetailScreen({ navigation, route }: ScreenProps<'RideDetail'>) {
  const { status, value: rideLogs, reloadValue } = useAsyncValue(useContainer().rideLogs.loadRideLogs);
  const confirmDeletion = useRideDeletion(navigation.goBack);

  function renderContent() {
    if (status !== 'ready') return <RideLogStatus status={status} onRetry={reloadValue} />;
    const rideLog = rideLogs.find(({ id }) => id === route.params.rideId);
    if (!rideLog) {
      return (
        <ScrollContent isCentered>
          <StateCard
            icon="stats-chart"
            title="This ride is no longer here"
            message="Go back to see the other rides."
          />
        </ScrollContent>
      );
    }
    return (
      <ScrollContent>
        <RideReport rideLog={rideLog} />
        <Button
          label="Delete this ride"
          icon="trash"
          variant="outlined"
          color={colors.red}
          onPress={() => confirmDeletion([rideLog.id])}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen header={<Header title="Ride details" onBack={navigation.goBack} />}>{renderContent()}</Screen>
  );
}
