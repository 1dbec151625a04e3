import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

type ScrollContentProps = ScrollViewProps & { isCentered?: boolean };

export function ScrollContent({
  isCentered = false,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control in it.
      tabIndex={0}
      contentContainerStyle={[
        contentStyles.padded,
        isCentered && contentStyles.centered,
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

export const contentStyles = StyleSheet.create({
  padded: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  centered: { justifyContent: 'center' },
});
