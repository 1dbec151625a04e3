import { useRideView } from '../../hooks/Ride/useRideView';
import { PlacePanel } from './PlacePanel';

type AlightStopPanelProps = { hasThumbnail?: boolean };

export function AlightStopPanel({ hasThumbnail }: AlightStopPanelProps) {
  const { alightStop, alightStopPhotoFile, destinationPhotoFile } = useRideView(({ trip }) => trip);
  return (
    <PlacePanel
      photoFile={alightStopPhotoFile ?? destinationPhotoFile}
      caption="Your stop"
      text={alightStop.name}
      hasThumbnail={hasThumbnail}
    />
  );
}
