import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { IconName } from '../../types/icon';
import { AppText } from '../Common/AppText';
import { IconCircle } from '../Common/IconCircle';

type SectionTitleProps = { icon: IconName; iconColor?: string; title: string; hint?: string };

export function SectionTitle({ icon, iconColor, title, hint }: SectionTitleProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <IconCircle name={icon} backgroundColor={iconColor} />
        <AppText role="heading" variant={isCompact ? 'label' : 'heading'} style={styles.title}>
          {title}
        </AppText>
      </View>
      {hint !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
