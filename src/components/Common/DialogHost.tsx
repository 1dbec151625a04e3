import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, radii, spacing } from '../../constants/theme';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { PressGuardOverlay } from './PressGuardOverlay';
import { ScrollContent } from './ScrollContent';

/** Shows the dialog that `requestConfirmation` or `showMessage` opened. */
export function DialogHost() {
  const dialog = useDialogStore((state) => state.dialog);
  const insets = useSafeAreaInsets();

  useEffect(() => () => closeDialog(), []);

  if (!dialog) return null;
  return (
    <Modal
      aria-label={dialog.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while the previous one is still fading out.
      animationType="none"
      onRequestClose={() => closeDialog()}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollContent isCentered>
          <Card style={styles.card}>
            <AppText role="heading" variant="heading">
              {dialog.title}
            </AppText>
            <AppText color={colors.textSecondary}>{dialog.message}</AppText>
            <View style={styles.buttons}>
              <Button
                label={dialog.confirmLabel}
                color={dialog.isDestructive ? colors.red : colors.brandStrong}
                size="large"
                onPress={() => closeDialog(true)}
              />
              {dialog.cancelLabel !== undefined && (
                <Button
                  label={dialog.cancelLabel}
                  variant="outlined"
                  color={colors.textSecondary}
                  size="large"
                  onPress={() => closeDialog()}
                />
              )}
            </View>
          </Card>
        </ScrollContent>
        <PressGuardOverlay contentKey={dialog.title} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
