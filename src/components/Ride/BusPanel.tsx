import { describeOtherBus } from '../../constants/instructions';
import { colors } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { getUsualHeadsign } from '../../controllers/Ride/busWait';
import { splitHeadsign } from '../../controllers/Transit/formatTransit';
import { useRideView } from '../../hooks/Ride/useRideView';
import { useSchedule } from '../../hooks/useAppData';
import type { BusWait } from '../../types/rideControllers';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Notice } from '../Common/Notice';
import { BusSign } from './BusSign';
import { Countdown } from './Countdown';

function describeWaitProblem({
  isScheduleExpired,
  departure,
  isServiceOver,
  hasSkippedLateBus,
}: BusWait): string | null {
  if (isScheduleExpired) return 'We do not have bus times. We will still tell you when to get off.';
  if (!departure) return 'This bus does not come this week.';
  if (isServiceOver) return 'The next bus is on another day.';
  return hasSkippedLateBus ? 'Your bus did not come. This is the next one.' : null;
}

export function BusPanel() {
  const schedule = useSchedule();
  const trip = useRideView((view) => view.trip);
  const busWait = useRideView((view) => view.busWait);
  const kind = useRideView(({ status }) => status.instructionKind);
  if (!busWait) return null;

  const { departure, minutesLeft, otherBus, isLiveDataMissing } = busWait;
  const sign = splitHeadsign(trip.routeShortName, departure?.headsign ?? getUsualHeadsign(schedule, trip));
  const problem = describeWaitProblem(busWait);

  return (
    <>
      {problem && (
        <Notice message={problem} icon="time" isAnnounced maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} />
      )}
      <BusSign {...sign} />
      {otherBus && (
        <Notice
          message={describeOtherBus({ trip, otherBus })}
          icon="alert-circle"
          maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
        />
      )}
      {departure && minutesLeft !== null && (
        <Countdown departure={departure} minutesLeft={minutesLeft} isLate={kind === 'busLate'} />
      )}
      {departure && isLiveDataMissing && (
        <Chip
          label="No live data"
          tone="notice"
          icon="cloud-offline"
          maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
        />
      )}
      {kind !== 'waitForBus' && (
        <AppText variant="caption" color={colors.textSecondary}>
          {`Stop ${trip.boardStop.code}: `}
          <AppText variant="captionStrong">{trip.boardStop.name}</AppText>
        </AppText>
      )}
    </>
  );
}
