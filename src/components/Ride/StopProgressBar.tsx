import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { borderWidths, circleSizes, colors, radii, spacing } from '../../constants/theme';
import { IconCircle } from '../Common/IconCircle';

const TRACK_HEIGHT = 16;
const DOT_RADIUS = 3;
/** More dots than this would merge on a narrow phone. */
const MAX_DOT_COUNT = 16;
const MARKER_SIZE = circleSizes.sm + 2 * borderWidths.thick;

type StopProgressBarProps = { stopsLeft: number; stopCount: number };

/** Hidden from screen readers, because the count above it says the same. */
export function StopProgressBar({ stopsLeft, stopCount }: StopProgressBarProps) {
  const passedCount = Math.max(stopCount - stopsLeft, 0);
  const toPercent = (stopIndex: number) => `${(100 * stopIndex) / Math.max(stopCount, 1)}%` as const;
  const dotIndexes =
    stopCount <= MAX_DOT_COUNT ? Array.from({ length: stopCount }, (_, index) => index).slice(1) : [];

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <Svg width="100%" height={TRACK_HEIGHT}>
          <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={colors.line} />
          <Rect
            width={toPercent(passedCount)}
            height={TRACK_HEIGHT}
            rx={TRACK_HEIGHT / 2}
            fill={colors.brand}
          />
          {dotIndexes.map((stopIndex) => (
            <Circle
              key={stopIndex}
              cx={toPercent(stopIndex)}
              cy={TRACK_HEIGHT / 2}
              r={DOT_RADIUS}
              fill={stopIndex <= passedCount ? colors.white : colors.outline}
            />
          ))}
        </Svg>
        <View style={[styles.marker, styles.flag]}>
          <IconCircle name="flag" backgroundColor={colors.green} />
        </View>
        <View style={[styles.marker, { left: toPercent(passedCount) }]}>
          <IconCircle name="bus" backgroundColor={colors.brandStrong} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The flag stands past the track's end, so the bus never hides it on a long trip.
  bar: { paddingLeft: MARKER_SIZE / 2 - borderWidths.thick, paddingRight: MARKER_SIZE - spacing.sm },
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    marginLeft: -MARKER_SIZE / 2,
    padding: borderWidths.thick,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  flag: { left: '100%', marginLeft: -spacing.sm },
});
