import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import type { IconName } from '../../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { text: colors.textSecondary, background: colors.fill },
  brand: { text: colors.brandStrong, background: colors.brandTint },
  success: { text: colors.greenDark, background: colors.greenTint },
  notice: { text: colors.ink, background: colors.notice },
};

type ChipProps = { label: string; tone?: keyof typeof TONES; icon?: IconName; maxTextScale?: number };

export function Chip({ label, tone = 'neutral', icon, maxTextScale }: ChipProps) {
  const { text, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} color={text} size={iconSizes.sm} />}
      <AppText variant="captionStrong" color={text} maxScale={maxTextScale} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
