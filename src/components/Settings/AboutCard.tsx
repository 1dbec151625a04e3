import { CITY } from '../../constants/city';
import { colors } from '../../constants/theme';
import { formatScheduleDate } from '../../controllers/Transit/formatTransit';
import { useContainer } from '../../hooks/useContainer';
import { Card } from '../Common/Card';
import { RowContent } from '../Common/RowContent';

export function AboutCard() {
  const { schedule, appVersion } = useContainer().services;
  const { startDate, endDate } = schedule.getInfo();

  return (
    <Card>
      <RowContent
        icon="calendar"
        iconColor={colors.blue}
        title="Bus schedule"
        detail={`${formatScheduleDate(startDate)} to ${formatScheduleDate(endDate)}`}
      />
      <RowContent icon="bus" title={CITY.name} detail={CITY.credit} />
      <RowContent
        icon="information"
        iconColor={colors.navy}
        title="NextBell"
        detail={`Version ${appVersion}`}
      />
    </Card>
  );
}
