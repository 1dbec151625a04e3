import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { circleSizes, colors, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Card } from './Card';
import { Discs } from './Discs';
import { IconCircle } from './IconCircle';

type StateCardProps = {
  icon: IconName;
  title: string;
  message?: string;
  isLoading?: boolean;
  /** The next step, as a button. */
  children?: ReactNode;
};

/** An empty, loading, denied or error state. */
export function StateCard({ icon, title, message, isLoading = false, children }: StateCardProps) {
  const circleSize = useIsCompactLayout() ? circleSizes.lg : circleSizes.xl;
  return (
    <Card style={styles.card}>
      <Discs color={colors.faintBrandDisc} />
      <IconCircle name={icon} size={circleSize} color={colors.brand} backgroundColor={colors.brandTint} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
      )}
      {isLoading && <ActivityIndicator size="large" color={colors.brand} aria-label="Loading" />}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xl,
    overflow: 'hidden',
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
