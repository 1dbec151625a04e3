import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type PillButtonProps = {
  label: string;
  icon: IconName;
  onPress(): void;
  accessibilityLabel?: string;
  color?: string;
  backgroundColor?: string;
};

export function PillButton({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
  color = colors.brandStrong,
  backgroundColor = colors.brandTint,
}: PillButtonProps) {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
  },
});
