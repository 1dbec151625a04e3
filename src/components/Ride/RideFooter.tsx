import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { openHelp } from '../../stores/helpStore';
import { Button } from '../Common/Button';
import { EndTripButton } from './EndTripButton';

type RideFooterProps = { onEndTrip(): void };

export function RideFooter({ onEndTrip }: RideFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.help}>
        <Button
          label="Help"
          icon="hand-left"
          size="large"
          maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
          onPress={openHelp}
        />
      </View>
      <EndTripButton onEndTrip={onEndTrip} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.white,
  },
  help: { flex: 1 },
});
