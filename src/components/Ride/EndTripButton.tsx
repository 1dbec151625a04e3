import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { borderWidths, colors, durationsMs, radii, spacing, targetSizes } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';

const HOLD_DURATION_MS = 1500;
/** A finger drifts on a moving bus. */
const MAX_HOLD_DISTANCE = 48;
const HINT_DURATION_MS = 4000;
const ACCESSIBILITY_ACTIONS = [{ name: 'endTrip', label: 'End trip' }];

type EndTripButtonProps = { onEndTrip(): void };

/** A tap shows its hint on the button itself, because a dialog would cover the instruction. */
export function EndTripButton({ onEndTrip }: EndTripButtonProps) {
  const [isHintShown, setIsHintShown] = useState(false);
  const [title, caption] = isHintShown ? ['Hold down', 'to end the trip'] : ['End trip', 'Press and hold'];
  const holdProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: holdProgress.get() }] }));
  useAnnouncement(
    isHintShown ? 'To end the trip, press and hold, or choose the End trip action.' : undefined,
  );

  useEffect(() => {
    if (!isHintShown) return;
    const timer = setTimeout(() => setIsHintShown(false), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHintShown]);

  const longPress = Gesture.LongPress()
    .withTestId('end-trip')
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DISTANCE)
    .onBegin(() => holdProgress.set(withTiming(1, { duration: HOLD_DURATION_MS, easing: Easing.linear })))
    .onStart(() => onEndTrip())
    .onFinalize(() => holdProgress.set(withTiming(0, { duration: durationsMs.fast })));

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false} style={styles.frame}>
        <Touchable
          label={`${title} ${caption}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onEndTrip()}
          onPress={() => setIsHintShown(true)}
          style={[styles.button, isHintShown && styles.highlighted]}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
          <AppText variant="label" align="center" maxScale={FIXED_BAR_MAX_TEXT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" align="center" maxScale={1}>
            {caption}
          </AppText>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  button: {
    minHeight: targetSizes.rider,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderWidth: borderWidths.thick,
    borderColor: colors.textSecondary,
    borderRadius: radii.card,
  },
  highlighted: { backgroundColor: colors.notice },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left', backgroundColor: colors.amber },
});
