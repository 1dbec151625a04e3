import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { BoardingOption } from '../../controllers/Transit/boardingOptions';
import { getItem } from '../../controllers/Transit/collections';
import { splitHeadsign } from '../../controllers/Transit/formatTransit';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../Common/AppText';
import { RouteBadge } from '../Common/RouteBadge';
import { ChoiceCard } from './ChoiceCard';

type RouteChoiceProps = { option: BoardingOption; isSelected: boolean; onPress(): void };

export function RouteChoice({ option, isSelected, onPress }: RouteChoiceProps) {
  const { route, headsign, pattern, boardIndex } = option;
  const lastIndex = pattern.stops.length - 1;
  const lastStopName = getItem(pattern.stops, lastIndex).stop.name;
  const { number, destination } = splitHeadsign(route.shortName, headsign);
  const title = destination || lastStopName;
  // Tells apart two buses that show the same sign.
  const detail = `${formatCount(lastIndex - boardIndex, 'stop')}, ending at ${lastStopName}`;

  return (
    <ChoiceCard label={`Bus ${number}, ${title}. ${detail}`} isSelected={isSelected} onPress={onPress}>
      <View style={styles.sign}>
        <RouteBadge routeId={route.id} number={number} />
        <AppText variant="label" style={styles.destination}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {detail}
      </AppText>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  sign: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  destination: { flex: 1 },
});
