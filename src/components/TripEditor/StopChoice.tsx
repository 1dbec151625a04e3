import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeStopDirection } from '../../controllers/Transit/boardingOptions';
import { useSchedule } from '../../hooks/useAppData';
import type { Stop } from '../../types/transit';
import { AppText } from '../Common/AppText';
import { RouteBadge } from '../Common/RouteBadge';
import { ChoiceCard } from './ChoiceCard';

type StopChoiceProps = { stop: Stop; isSelected: boolean; onPress(): void };

export function StopChoice({ stop, isSelected, onPress }: StopChoiceProps) {
  const schedule = useSchedule();
  const routes = schedule.getRoutesAtStop(stop.id);
  const direction = describeStopDirection(schedule, stop.id);
  const routeNumbers = routes.map(({ shortName }) => shortName).join(', ');

  return (
    <ChoiceCard
      label={`${stop.name}, stop ${stop.code}, ${direction}${routeNumbers && `, bus ${routeNumbers}`}`}
      isSelected={isSelected}
      onPress={onPress}
    >
      <AppText variant="label">{stop.name}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {`Stop ${stop.code} · ${direction}`}
      </AppText>
      {routes.length > 0 && (
        <View style={styles.badges}>
          <AppText variant="caption" color={colors.textSecondary}>
            Bus
          </AppText>
          {routes.map(({ id, shortName }) => (
            <RouteBadge key={id} routeId={id} number={shortName} />
          ))}
        </View>
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
