import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, spacing, targetSizes } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'white' | 'text';

export type ButtonProps = {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  color?: string;
  /** `large` is for the rider's buttons and a screen's main action. */
  size?: 'regular' | 'large';
  maxTextScale?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(variant: ButtonVariant, color: string, isDisabled: boolean) {
  if (isDisabled) return { background: colors.line, border: colors.line, text: colors.textSecondary };
  return {
    filled: { background: color, border: color, text: colors.white },
    outlined: { background: colors.white, border: color, text: color },
    white: { background: colors.white, border: colors.white, text: color },
    text: { background: colors.transparent, border: colors.transparent, text: color },
  }[variant];
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  color = colors.brandStrong,
  size = 'regular',
  maxTextScale,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { background, border, text } = getButtonColors(variant, color, isDisabled);
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      haptic="medium"
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: background, borderColor: border }, style]}
    >
      {isBusy ? <ActivityIndicator color={text} aria-hidden /> : icon && <Icon name={icon} color={text} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'label'}
        color={text}
        align="center"
        maxScale={maxTextScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: borderWidths.thick,
  },
  regular: { minHeight: targetSizes.field, borderRadius: radii.control },
  large: { minHeight: targetSizes.rider, borderRadius: radii.card },
  label: { flexShrink: 1 },
});
