import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, targetSizes } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { PillButton } from '../Common/PillButton';

type PracticeBannerProps = { caption: string; onBack?(): void };

export function PracticeBanner({ caption, onBack }: PracticeBannerProps) {
  return (
    <View style={styles.banner}>
      <Icon name="school" color={colors.brandStrong} />
      <View accessible style={styles.texts}>
        <AppText variant="label" color={colors.brandStrong} maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
          Practice
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} maxScale={1}>
          {caption}
        </AppText>
      </View>
      {onBack && <PillButton label="Back" icon="play-skip-back" onPress={onBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.minimum + spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  texts: { flex: 1 },
});
