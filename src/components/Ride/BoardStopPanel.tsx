import { formatDistance } from '../../controllers/Transit/formatTransit';
import { useRideView } from '../../hooks/Ride/useRideView';
import { StopPhotoPanel } from './StopPhotoPanel';

export function BoardStopPanel() {
  const { boardStop, boardStopPhotoFile } = useRideView(({ trip }) => trip);
  // An old position would give a wrong distance.
  const distance = useRideView(({ status: { distanceToBoardStopM, isSignalWeak } }) =>
    distanceToBoardStopM === null || isSignalWeak ? null : formatDistance(distanceToBoardStopM),
  );

  return (
    <StopPhotoPanel
      photoFile={boardStopPhotoFile}
      caption={distance ? 'Your stop is' : 'Look for'}
      text={distance ? `${distance} away` : `Stop ${boardStop.code}`}
    />
  );
}
