import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, iconSizes, radii, spacing, targetSizes } from '../../constants/theme';
import type { BoardingOption } from '../../controllers/Transit/boardingOptions';
import { getItem } from '../../controllers/Transit/collections';
import { getRideDurationS } from '../../controllers/Transit/tripLegs';
import { getAlightStatus } from '../../controllers/TripEditor/legSelection';
import { formatCount } from '../../utils/formatCount';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

const LINE_WIDTH = 4;

const UNSELECTABLE_DETAILS = {
  earlier: 'Before your stop',
  boarding: 'Get on here',
  noDropOff: 'No getting off here',
};

type StopLineRowProps = { option: BoardingOption; stopIndex: number; isSelected: boolean; onPress(): void };

function describeRide({ pattern, boardIndex }: BoardingOption, alightIndex: number): string {
  const durationMs = getRideDurationS({ pattern, boardIndex, alightIndex }) * SECOND_MS;
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  return `${formatCount(alightIndex - boardIndex, 'stop')} · ${minutes} min`;
}

/** One stop on the step line. A stop that cannot be selected is still pressable, so that it can say why. */
export function StopLineRow({ option, stopIndex, isSelected, onPress }: StopLineRowProps) {
  const { stops } = option.pattern;
  const { name } = getItem(stops, stopIndex).stop;
  const status = getAlightStatus(option, stopIndex);
  const isSelectable = status === 'selectable';
  const isDimmed = status === 'earlier' || status === 'noDropOff';
  const detail = isSelectable ? describeRide(option, stopIndex) : UNSELECTABLE_DETAILS[status];
  const isFirst = stopIndex === 0;
  const isLast = stopIndex === stops.length - 1;

  return (
    <View style={[styles.cardSlice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <Touchable
        role={isSelectable ? 'radio' : 'button'}
        aria-checked={isSelectable ? isSelected : undefined}
        label={`${name}. ${detail}`}
        onPress={onPress}
        style={styles.row}
      >
        {isSelected && <View style={styles.selection} />}
        <View style={styles.track}>
          <View
            style={[styles.line, stopIndex <= option.boardIndex && styles.pastLine, isFirst && styles.noLine]}
          />
          <View
            style={[
              styles.dot,
              isDimmed && styles.dimmedDot,
              (isSelected || status === 'boarding') && styles.filledDot,
            ]}
          />
          <View style={[styles.line, status === 'earlier' && styles.pastLine, isLast && styles.noLine]} />
        </View>
        <View style={styles.texts}>
          <AppText variant={isDimmed ? 'body' : 'bodyStrong'} color={isDimmed ? colors.outline : colors.ink}>
            {name}
          </AppText>
          <AppText
            variant={status === 'boarding' ? 'captionStrong' : 'caption'}
            color={status === 'boarding' ? colors.brandStrong : colors.textSecondary}
          >
            {detail}
          </AppText>
        </View>
        <View style={styles.checkmark}>
          {isSelected && <Icon name="checkmark-circle" color={colors.brandStrong} />}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cardSlice: { paddingHorizontal: spacing.xs, backgroundColor: colors.white },
  firstSlice: { paddingTop: spacing.xs, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  lastSlice: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  row: { flexDirection: 'row', gap: spacing.md, minHeight: targetSizes.rider, paddingHorizontal: spacing.md },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: borderWidths.thick,
    borderColor: colors.brandStrong,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
  track: { alignItems: 'center' },
  line: { flex: 1, width: LINE_WIDTH, backgroundColor: colors.brand },
  pastLine: { backgroundColor: colors.disabled },
  noLine: { backgroundColor: colors.transparent },
  dot: {
    width: spacing.xl,
    height: spacing.xl,
    borderWidth: LINE_WIDTH,
    borderColor: colors.brand,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  dimmedDot: { borderColor: colors.disabled },
  filledDot: { backgroundColor: colors.brandStrong },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  checkmark: { justifyContent: 'center', width: iconSizes.md },
});
