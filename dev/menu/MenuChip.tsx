import { Pressable, StyleSheet, Text } from 'react-native';

import { borderWidths, colors, opacities, radii, spacing, targetSizes } from '../../src/constants/theme';

/** A radio button when `isSelected` is defined, and otherwise a plain button. */
type MenuChipProps = { label: string; isSelected?: boolean; onPress(): void };

export function MenuChip({ label, isSelected, onPress }: MenuChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: targetSizes.minimum,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.disabled,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  pressed: { opacity: opacities.pressed },
  label: { fontSize: 15, fontWeight: '600', color: colors.ink },
  selectedLabel: { color: colors.white },
});
