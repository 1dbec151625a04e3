import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet } from 'react-native';

import { colors, iconSizes, opacities, radii, shadows, targetSizes } from '../../src/constants/theme';

type ZoomButtonProps = { label: string; icon: 'add' | 'remove'; onPress(): void };

export function ZoomButton({ label, icon, onPress }: ZoomButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Ionicons name={icon} size={iconSizes.md} color={colors.ink} aria-hidden />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: targetSizes.minimum,
    height: targetSizes.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.white,
    boxShadow: shadows.panel,
  },
  pressed: { opacity: opacities.pressed },
});
