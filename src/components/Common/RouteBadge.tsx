import { StyleSheet, View } from 'react-native';

import { circleSizes, colors, radii, spacing } from '../../constants/theme';
import { useSchedule } from '../../hooks/useAppData';
import { getBadgeColors } from '../../utils/badgeColors';
import { AppText } from './AppText';

type RouteBadgeProps = { routeId: string; number: string };

export function RouteBadge({ routeId, number }: RouteBadgeProps) {
  const routeColor = useSchedule().getRoute(routeId)?.color ?? colors.navy;
  const { background, text } = getBadgeColors(routeColor, colors.white, colors.ink);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="label" color={text}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: circleSizes.md,
    minHeight: circleSizes.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
