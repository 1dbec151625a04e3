import { formatStopsLeft } from '../../constants/instructions';
import { colors } from '../../constants/theme';
import { useRideView } from '../../hooks/Ride/useRideView';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { AppText } from '../Common/AppText';
import { StopProgressBar } from './StopProgressBar';

export function ProgressPanel() {
  const { figureVariant } = useStepArea();
  const stopsLeft = useRideView(({ status }) => status.stopsLeft);
  const stopCount = useRideView(({ status }) => status.stopCount);
  const alightStopName = useRideView(({ trip }) => trip.alightStop.name);
  const nextStopName = useRideView(({ status }) =>
    status.stopsLeft > 1 ? status.nextStop?.name : undefined,
  );

  return (
    <>
      <AppText variant={figureVariant}>{formatStopsLeft(stopsLeft)}</AppText>
      <StopProgressBar stopsLeft={stopsLeft} stopCount={stopCount} />
      <AppText variant="caption" color={colors.textSecondary}>
        {nextStopName ? 'Next stop: ' : 'Your stop: '}
        <AppText variant="captionStrong">{nextStopName ?? alightStopName}</AppText>
      </AppText>
    </>
  );
}
