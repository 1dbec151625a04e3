import { useMemo } from 'react';

import { ActiveRideStep } from '../components/Ride/ActiveRideStep';
import { RideFrame } from '../components/Ride/RideFrame';
import { RideNotice } from '../components/Ride/RideNotice';
import { RideViewContext } from '../hooks/Ride/useRideView';
import { useHasRide } from '../hooks/useAppData';
import { useBackHandler } from '../hooks/useBackHandler';
import { useContainer } from '../hooks/useContainer';

/** By default, Android's back button would close the app and hide the instruction. */
function ignoreBackPress() {}

export function RideScreen() {
  const { ride } = useContainer();
  const hasRide = useHasRide();
  const viewSource = useMemo(
    () => ({ subscribe: ride.store.subscribe, getView: () => ride.store.getState().view }),
    [ride],
  );
  useBackHandler(ignoreBackPress);

  if (!hasRide) return null;
  return (
    <RideViewContext value={viewSource}>
      <RideFrame banner={<RideNotice />} onRepeat={ride.repeatInstruction} onEndTrip={ride.closeRide}>
        <ActiveRideStep />
      </RideFrame>
    </RideViewContext>
  );
}
