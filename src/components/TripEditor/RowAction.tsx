import { StyleSheet } from 'react-native';

import { colors, iconSizes, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import type { IconName } from '../../types/icon';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';

type RowActionProps = {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  color?: string;
  isDisabled?: boolean;
  onPress(): void;
};

/** A compact button, so that three fit in one row. */
export function RowAction({
  label,
  accessibilityLabel,
  icon,
  color = colors.brandStrong,
  isDisabled = false,
  onPress,
}: RowActionProps) {
  const contentColor = isDisabled ? colors.outline : color;
  return (
    <Touchable label={accessibilityLabel} disabled={isDisabled} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={contentColor} size={iconSizes.sm} />
      <AppText variant="captionStrong" color={contentColor} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
