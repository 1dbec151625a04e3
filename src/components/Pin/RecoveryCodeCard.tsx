import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { AppText } from '../Common/AppText';
import { StateCard } from '../Common/StateCard';

const CODE_LETTER_SPACING = 2;

type RecoveryCodeCardProps = { recoveryCode: string };

export function RecoveryCodeCard({ recoveryCode }: RecoveryCodeCardProps) {
  return (
    <StateCard icon="key" title="Write this code down">
      <View
        accessible
        role="group"
        aria-label={`Recovery code: ${[...recoveryCode].join(' ')}`}
        style={styles.codeFrame}
      >
        <AppText
          variant="title"
          color={colors.white}
          align="center"
          maxScale={FIXED_BAR_MAX_TEXT_SCALE}
          style={styles.code}
        >
          {recoveryCode}
        </AppText>
      </View>
      <AppText color={colors.textSecondary} align="center">
        It is shown only now. You need it if you forget the PIN.
      </AppText>
    </StateCard>
  );
}

const styles = StyleSheet.create({
  codeFrame: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  code: { letterSpacing: CODE_LETTER_SPACING },
});
