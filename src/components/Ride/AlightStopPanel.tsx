import { useRideView } from '../../hooks/Ride/useRideView';
import { StopPhotoPanel } from './StopPhotoPanel';

type AlightStopPanelProps = { hasThumbnail?: boolean };

export function AlightStopPanel({ hasThumbnail }: AlightStopPanelProps) {
  const { alightStop, alightStopPhotoFile, destinationPhotoFile } = useRideView(({ trip }) => trip);
  return (
    <StopPhotoPanel
      photoFile={alightStopPhotoFile ?? destinationPhotoFile}
      caption="Your stop"
      text={alightStop.name}
      hasThumbnail={hasThumbnail}
    />
  );
}
