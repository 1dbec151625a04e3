import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

type StepProgressProps = { stepIndex: number; stepCount: number };

export function StepProgress({ stepIndex, stepCount }: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.completed]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.line },
  completed: { backgroundColor: colors.brand },
});
