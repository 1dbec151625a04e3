import { colors } from '../../constants/theme';
import type { EventTone } from '../../controllers/RideLog/describeRide';
import type { IconName } from '../../types/icon';
import type { RideOutcome } from '../../types/ride';

export const TONE_COLORS: Record<EventTone, string> = {
  routine: colors.outline,
  success: colors.green,
  problem: colors.brown,
  help: colors.blue,
};

export const OUTCOME_ICONS: Record<RideOutcome, IconName> = {
  arrived: 'checkmark',
  missed: 'alert',
  ended: 'stop',
};
