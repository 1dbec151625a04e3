import { useEffect, useState } from 'react';

import { useReadiness } from '../../hooks/Trips/useReadiness';
import { useStartRide } from '../../hooks/Trips/useStartRide';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { SavedTrip } from '../../types/records';
import { Header } from '../Common/Header';
import { HelpButton } from '../Common/HelpButton';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { PackingStep } from './PackingStep';
import { ProblemStep } from './ProblemStep';

type BeforeRideStepsProps = { trip: SavedTrip };

/** Shows each problem, then the packing list, then starts the ride. */
export function BeforeRideSteps({ trip }: BeforeRideStepsProps) {
  const navigation = useAppNavigation();
  const startRide = useStartRide();
  const { problem, acceptProblem, resolveLocation } = useReadiness(trip);
  const [isPacked, setIsPacked] = useState(trip.packingList.length === 0);
  const isCompact = useIsCompactLayout();
  const isReady = problem === null && isPacked;

  useEffect(() => {
    if (isReady) void startRide(trip);
  }, [isReady, startRide, trip]);

  const header = (
    <Header
      title="Get ready"
      subtitle={isCompact ? undefined : `To ${trip.name}`}
      onBack={() => navigation.goBack()}
      action={<HelpButton />}
    />
  );

  if (problem) {
    return (
      <ProblemStep
        header={header}
        problem={problem}
        onAccept={acceptProblem}
        onResolveLocation={resolveLocation}
      />
    );
  }
  if (problem === null && !isPacked) {
    return <PackingStep header={header} packingList={trip.packingList} onReady={() => setIsPacked(true)} />;
  }
  return (
    <Screen header={header}>
      <ScrollContent isCentered>
        <StateCard icon="bus" title="Getting your trip ready" isLoading />
      </ScrollContent>
    </Screen>
  );
}
