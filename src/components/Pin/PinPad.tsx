import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { circleSizes, colors, spacing, targetSizes } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { usePinDigits } from '../../hooks/Pin/usePinDigits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../Common/AppText';
import { IconCircle } from '../Common/IconCircle';
import { ScrollContent } from '../Common/ScrollContent';
import { PinDots } from './PinDots';
import { PinKey } from './PinKey';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MIN_TALL_WINDOW_HEIGHT = 760;

type PinPadProps = {
  title: string;
  hint: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** The key to the left of 0. */
  extraKey?: { label: string; onPress(): void };
  onSubmit(pin: string): Promise<unknown>;
};

export function PinPad({ title, hint, errorMessage, extraKey, onSubmit }: PinPadProps) {
  const { digitCount, appendDigit, deleteDigit } = usePinDigits(onSubmit);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const rowStyle = [styles.row, isTall && styles.tallRow];
  useAnnouncement(errorMessage ?? title);

  function renderDigitKey(digit: string) {
    return <PinKey key={digit} label={digit} variant="digit" onPress={() => appendDigit(digit)} />;
  }

  return (
    // Without scroll bounce, a fast tap that slips a little is not taken for a drag.
    <ScrollContent alwaysBounceVertical={false}>
      <View style={styles.prompt}>
        {isTall && <IconCircle name="keypad" size={circleSizes.lg} />}
        <AppText role="heading" variant="heading" align="center" maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
          {title}
        </AppText>
        <PinDots digitCount={digitCount} />
        <AppText
          variant={errorMessage ? 'captionStrong' : 'caption'}
          color={errorMessage ? colors.red : colors.textSecondary}
          align="center"
          maxScale={FIXED_BAR_MAX_TEXT_SCALE}
        >
          {errorMessage ?? hint}
        </AppText>
      </View>
      <View style={styles.keys}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} style={rowStyle}>
            {digits.map(renderDigitKey)}
          </View>
        ))}
        <View style={rowStyle}>
          {extraKey ? <PinKey variant="action" {...extraKey} /> : <View style={styles.emptyKey} />}
          {renderDigitKey('0')}
          <PinKey label="Erase" variant="action" onPress={deleteDigit} />
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  keys: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: targetSizes.rider },
  tallRow: { minHeight: targetSizes.rider + spacing.md },
  emptyKey: { flex: 1, minWidth: targetSizes.minimum },
});
