import { StyleSheet } from 'react-native';

import { colors, radii, shadows, targetSizes } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';

type PinKeyProps = { label: string; variant: 'digit' | 'action'; onPress(): void };

export function PinKey({ label, variant, onPress }: PinKeyProps) {
  const isDigit = variant === 'digit';
  return (
    <Touchable label={label} onPress={onPress} style={[styles.key, isDigit && styles.digitKey]}>
      <AppText
        variant={isDigit ? 'title' : 'captionStrong'}
        color={isDigit ? colors.ink : colors.brandStrong}
        align="center"
        maxScale={FIXED_BAR_MAX_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: targetSizes.field },
  digitKey: { borderRadius: radii.card, backgroundColor: colors.white, boxShadow: shadows.panel },
});
