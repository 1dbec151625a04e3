import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, targetSizes } from '../../constants/theme';
import { useContainer } from '../../hooks/useContainer';
import { runIgnoringErrors } from '../../utils/async';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** One sentence for screen readers. */
  label: string;
  onPress(): void;
  haptic?: 'light' | 'medium';
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum size and pressed feedback. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  haptic = 'light',
  style,
  ...pressableProps
}: TouchableProps) {
  const { pin, services } = useContainer();

  function handlePress() {
    // A screen reader activates a control without a touch event.
    pin.recordActivity();
    void runIgnoringErrors(() => services.vibrator.vibrateTap(haptic));
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: targetSizes.minimum, minWidth: targetSizes.minimum },
  pressed: { opacity: opacities.pressed },
});
