import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { borderWidths, colors, radii, spacing, targetSizes } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

type ChoiceRowProps = { label: string; picture: ReactNode; isBusy?: boolean; onPress(): void };

export function ChoiceRow({ label, picture, isBusy = false, onPress }: ChoiceRowProps) {
  const labelVariant = useIsCompactLayout() ? 'label' : 'heading';
  return (
    <Touchable label={label} haptic="medium" aria-busy={isBusy} onPress={onPress} style={styles.row}>
      {picture}
      <AppText variant={labelVariant} style={styles.label}>
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator color={colors.brand} aria-hidden />
      ) : (
        <Icon name="chevron-forward" color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.rider,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.thick,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  label: { flex: 1 },
});
