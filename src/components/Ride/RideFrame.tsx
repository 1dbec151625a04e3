import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { useMeasuredSize } from '../../hooks/Ride/useMeasuredSize';
import { useRideView } from '../../hooks/Ride/useRideView';
import { StepAreaContext } from '../../hooks/Ride/useStepArea';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { AppText } from '../Common/AppText';
import { PillButton } from '../Common/PillButton';
import { RideFooter } from './RideFooter';
import { getStepPalette, type StepPalette } from './stepPalettes';

/** The top bar and the footer together. It lets the first frame show the instruction before layout. */
const ESTIMATED_BARS_HEIGHT = 164;

type RideFrameProps = {
  /** Defaults to the current instruction's. */
  palette?: StepPalette;
  /** Sits above the step and takes its height from it, so it covers nothing. */
  banner: ReactNode;
  onRepeat(): void;
  onEndTrip(): void;
  children: ReactNode;
};

/** What every step shares: the gradient, the top bar and the footer. */
export function RideFrame({
  palette: paletteOverride,
  banner,
  onRepeat,
  onEndTrip,
  children,
}: RideFrameProps) {
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const tripName = useRideView(({ trip }) => trip.name);
  const kind = useRideView(({ status }) => status.instructionKind);
  const palette = paletteOverride ?? getStepPalette(kind);
  const stepArea = useMeasuredSize({
    width: width - 2 * spacing.lg,
    height: height - insets.top - insets.bottom - ESTIMATED_BARS_HEIGHT,
  });

  return (
    <View style={styles.fill}>
      <StatusBar style={palette.statusBar} />
      <LinearGradient
        colors={palette.gradient}
        style={[styles.gradient, { paddingTop: insets.top + spacing.sm }]}
      >
        <View style={styles.topBar}>
          <AppText
            variant="bodyStrong"
            color={palette.text}
            maxScale={isCompact ? 1 : FIXED_BAR_MAX_TEXT_SCALE}
            numberOfLines={2}
            style={styles.fill}
          >
            To {tripName}
          </AppText>
          <PillButton
            label="Say it again"
            icon="volume-high"
            color={palette.text}
            backgroundColor={palette.pillBackground}
            onPress={onRepeat}
          />
        </View>
        {banner}
        <View onLayout={stepArea.onLayout} style={styles.fill}>
          <StepAreaContext value={stepArea.size}>{children}</StepAreaContext>
        </View>
      </LinearGradient>
      <RideFooter onEndTrip={onEndTrip} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  topBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
