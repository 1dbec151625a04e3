import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, spacing, targetSizes } from '../../constants/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type SwitchRowProps = Omit<RowContentProps, 'children'> & { value: boolean; onChange(value: boolean): void };

/** The whole row is the switch, because the platform's own is smaller than the minimum target. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb}>
            {value && <Icon name="checkmark" color={colors.brandStrong} size={iconSizes.sm} />}
          </View>
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: targetSizes.field,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brandStrong },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.md,
    height: iconSizes.md,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
});
