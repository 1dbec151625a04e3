import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { describeRide, describeTimeline } from '../../controllers/RideLog/describeRide';
import { useSchedule } from '../../hooks/useAppData';
import type { RideLog } from '../../types/records';
import { SectionHeading } from '../Caregiver/SectionHeading';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { RowContent } from '../Common/RowContent';
import { TimelineRow } from './TimelineRow';
import { OUTCOME_ICONS, TONE_COLORS } from './toneStyles';

type RideReportProps = { rideLog: RideLog };

export function RideReport({ rideLog }: RideReportProps) {
  const schedule = useSchedule();
  const { outcomeText, tone, helpText, startText, durationText } = describeRide(schedule, rideLog);
  const timeline = describeTimeline(schedule, rideLog);

  return (
    <>
      <Card>
        <AppText role="heading" variant="heading">
          {rideLog.tripName}
        </AppText>
        <RowContent
          icon={OUTCOME_ICONS[rideLog.outcome]}
          iconColor={TONE_COLORS[tone]}
          title={outcomeText}
          detail={helpText ?? 'Did not ask for help'}
        />
        <RowContent icon="time" iconColor={colors.navy} title={durationText} detail={startText} />
      </Card>
      <SectionHeading title="What happened" />
      <Card>
        <View>
          {timeline.map((entry, index) => (
            <TimelineRow
              key={index}
              entry={entry}
              isFirst={index === 0}
              isLast={index === timeline.length - 1}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
