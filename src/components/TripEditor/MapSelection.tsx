import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { describeStopDirection } from '../../controllers/Transit/boardingOptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSchedule } from '../../hooks/useAppData';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';

type MapSelectionProps = { stop: Stop | null };

/** Names the stop whose pin was tapped. */
export function MapSelection({ stop }: MapSelectionProps) {
  const schedule = useSchedule();
  useAnnouncement(stop?.name);

  return (
    <View accessible>
      <AppText variant="label" maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
        {stop?.name ?? 'No stop chosen yet'}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
        {stop
          ? `Stop ${stop.code} · ${describeStopDirection(schedule, stop.id)}`
          : 'Choose one on the map or with Search.'}
      </AppText>
    </View>
  );
}
