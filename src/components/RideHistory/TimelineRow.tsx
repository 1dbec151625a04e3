import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '../../constants/theme';
import type { TimelineEntry } from '../../controllers/RideLog/describeRide';
import { AppText } from '../Common/AppText';
import { TONE_COLORS } from './toneStyles';

const DOT_SIZE = 16;

type TimelineRowProps = { entry: TimelineEntry; isFirst: boolean; isLast: boolean };

export function TimelineRow({ entry: { clockTime, text, tone }, isFirst, isLast }: TimelineRowProps) {
  const isRoutine = tone === 'routine';
  const color = TONE_COLORS[tone];

  return (
    <View accessible role="group" aria-label={`${clockTime}. ${text}`} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.line, !isFirst && styles.visibleLine]} />
        <View style={[styles.dot, { borderColor: color }, !isRoutine && { backgroundColor: color }]} />
        <View style={[styles.line, !isLast && styles.visibleLine]} />
      </View>
      <View style={styles.texts}>
        <AppText variant={isRoutine ? 'body' : 'label'} color={isRoutine ? colors.ink : color}>
          {text}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {clockTime}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingLeft: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: borderWidths.thick },
  visibleLine: { backgroundColor: colors.disabled },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: borderWidths.thick, borderRadius: radii.full },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
