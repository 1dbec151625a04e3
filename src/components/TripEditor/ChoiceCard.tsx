import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, shadows, spacing } from '../../constants/theme';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

type ChoiceCardProps = { label: string; isSelected?: boolean; onPress(): void; children: ReactNode };

/** A card that makes a choice and moves on. `isSelected` marks the choice made earlier. */
export function ChoiceCard({ label, isSelected = false, onPress, children }: ChoiceCardProps) {
  return (
    <Touchable
      label={isSelected ? `${label}. Chosen` : label}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.content}>{children}</View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'chevron-forward'}
        color={isSelected ? colors.brandStrong : colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderWidth: borderWidths.thick,
    borderColor: colors.white,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  selectedCard: { borderColor: colors.brandStrong, backgroundColor: colors.brandTint },
  content: { flex: 1, gap: spacing.xs },
});
