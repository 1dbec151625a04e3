import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { Helper } from '../../types/records';
import { Button } from '../Common/Button';
import { HelperSummary } from '../Helpers/HelperSummary';

type HelperContactCardProps = { helper: Helper; isTextPending: boolean; onCall(): void; onText(): void };

export function HelperContactCard({ helper, isTextPending, onCall, onText }: HelperContactCardProps) {
  return (
    <View style={styles.card}>
      <View accessible>
        <HelperSummary helper={helper} />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Call"
          accessibilityLabel={`Call ${helper.name}`}
          icon="call"
          size="large"
          onPress={onCall}
          style={styles.button}
        />
        <Button
          label="Text"
          accessibilityLabel={`Text ${helper.name}`}
          icon="chatbubble"
          variant="outlined"
          size="large"
          isBusy={isTextPending}
          onPress={onText}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.brandTint,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
