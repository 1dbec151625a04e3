import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderWidths, colors, radii, shadows, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type HeaderProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onBack?(): void;
  /** Shown at the right. */
  action?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
};

export function Header({ title, subtitle, icon, onBack, action, children }: HeaderProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const isCrowded = Boolean(onBack && action);
  const isSubtitleBelow = isCrowded && isCompact;
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color={colors.textSecondary} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
      {subtitle}
    </AppText>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.row}>
        {onBack && (
          <Touchable label="Back" onPress={onBack} style={styles.backButton}>
            <Icon name="arrow-back" color={colors.brandStrong} />
          </Touchable>
        )}
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            {icon && !isCompact && <Icon name={icon} color={colors.brand} />}
            <AppText
              role="heading"
              variant={isCrowded || isCompact ? 'heading' : 'title'}
              color={colors.brandStrong}
              maxScale={isCrowded ? 1 : FIXED_BAR_MAX_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {!isSubtitleBelow && subtitleText}
        </View>
        {action}
      </View>
      {isSubtitleBelow && subtitleText}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.line,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  backButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
