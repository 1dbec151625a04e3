import { Header } from '../components/Common/Header';
import { HelpButton } from '../components/Common/HelpButton';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { NearbyProblemCard } from '../components/Stops/NearbyProblemCard';
import { NearbyStopList } from '../components/Stops/NearbyStopList';
import { useNearbyStops } from '../hooks/Stops/useNearbyStops';
import { formatCount } from '../utils/formatCount';

export function NearbyStopsScreen() {
  const { result, locateAgain } = useNearbyStops();
  const subtitle =
    result?.status === 'found'
      ? `${formatCount(result.stops.length, 'stop')} near you`
      : 'Bus times near you';

  return (
    <Screen
      header={<Header title="Nearby Stops" subtitle={subtitle} icon="location" action={<HelpButton />} />}
    >
      {result?.status === 'found' ? (
        <NearbyStopList position={result.fix} nearbyStops={result.stops} />
      ) : (
        <ScrollContent isCentered>
          {result ? (
            <NearbyProblemCard problem={result.status} onRetry={locateAgain} />
          ) : (
            <StateCard icon="locate" title="Finding stops near you" isLoading />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
