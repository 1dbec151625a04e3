import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export type RowContentProps = {
  icon: IconName;
  iconColor?: string;
  title: string;
  titleColor?: string;
  detail?: string;
  /** Shown at the right. */
  children?: ReactNode;
};

/** A colored icon circle beside a title and a detail line. */
export function RowContent({ icon, iconColor, title, titleColor, detail, children }: RowContentProps) {
  return (
    <View style={styles.row}>
      <IconCircle name={icon} backgroundColor={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.textSecondary}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
