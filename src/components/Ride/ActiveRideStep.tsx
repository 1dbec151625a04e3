import { useDeferredExit } from '../../hooks/Ride/useDeferredExit';
import { useStepActions } from '../../hooks/Ride/useStepActions';
import { useContainer } from '../../hooks/useContainer';
import { RideStep } from './RideStep';

export function ActiveRideStep() {
  const { ride } = useContainer();
  const { isExiting, requestExit } = useDeferredExit(ride.closeRide);
  const actions = useStepActions({
    performAction: ride.performAction,
    finishTrip: requestExit,
    isFinishing: isExiting,
  });
  return <RideStep actions={actions} />;
}
