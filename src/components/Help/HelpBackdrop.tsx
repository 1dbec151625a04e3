import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useIsPressGuarded } from '../../hooks/useIsPressGuarded';

export function HelpBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  // The second press of a double tap on Help lands here.
  const isPressGuarded = useIsPressGuarded('backdrop');
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isPressGuarded ? 'none' : 'close'}
      style={[style, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
});
