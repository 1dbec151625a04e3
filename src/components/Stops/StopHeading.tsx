import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';

type StopHeadingProps = { name: string; detail: string; walkMinutes: number };

export function StopHeading({ name, detail, walkMinutes }: StopHeadingProps) {
  const isCompact = useIsCompactLayout();
  const walkChip = <Chip label={`${walkMinutes} min walk`} icon="walk" tone="brand" />;
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        {!isCompact && walkChip}
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {detail}
      </AppText>
      {isCompact && <View style={styles.row}>{walkChip}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
