import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Helper } from '../../types/records';
import { AppText } from '../Common/AppText';
import { Avatar } from '../Common/Avatar';

type HelperSummaryProps = {
  helper: Helper;
  /** Shown below the name. */
  children?: ReactNode;
};

export function HelperSummary({ helper, children }: HelperSummaryProps) {
  const nameVariant = useIsCompactLayout() ? 'label' : 'heading';
  return (
    <View style={styles.row}>
      <Avatar name={helper.name} photoFile={helper.photoFile} />
      <View style={styles.texts}>
        <AppText variant={nameVariant}>{helper.name}</AppText>
        {children}
        {helper.isPrimary && (
          <AppText variant="captionStrong" color={colors.textSecondary}>
            Main helper
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
