import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { openHelp } from '../../stores/helpStore';
import { FooterButton } from '../Common/FooterButton';
import { EndTripButton } from './EndTripButton';

type RideFooterProps = { onEndTrip(): void };

export function RideFooter({ onEndTrip }: RideFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.help}>
        <FooterButton label="Help" icon="hand-left" onPress={openHelp} />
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
