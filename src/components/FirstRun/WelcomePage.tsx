import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { circleSizes, colors, gradients, iconSizes, radii, spacing } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { IconName } from '../../types/icon';
import { AppText } from '../Common/AppText';
import { FooterButton } from '../Common/FooterButton';
import { Discs } from '../Common/Discs';
import { Icon } from '../Common/Icon';
import { IconCircle } from '../Common/IconCircle';
import { ScrollContent } from '../Common/ScrollContent';

const FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'footsteps', text: 'One step at a time' },
  { icon: 'notifications', text: 'Know when to ring the bell' },
  { icon: 'hand-left', text: 'Help is one tap away' },
];

type WelcomePageProps = { onNext(): void };

export function WelcomePage({ onNext }: WelcomePageProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();

  return (
    <LinearGradient
      colors={gradients.navy}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <Discs color={colors.brandDisc} />
      <ScrollContent isCentered contentContainerStyle={styles.content}>
        <LinearGradient
          colors={gradients.brand}
          style={[styles.logo, { width: isCompact ? circleSizes.xl : circleSizes.hero }]}
        >
          <Icon name="notifications" color={colors.white} size={isCompact ? iconSizes.xl : iconSizes.hero} />
        </LinearGradient>
        <AppText role="heading" variant="instruction" color={colors.white}>
          NextBell
        </AppText>
        <AppText variant={isCompact ? 'bodyStrong' : 'lead'} color={colors.white} align="center">
          Ride the bus on your own.
        </AppText>
        <View style={styles.features}>
          {FEATURES.map(({ icon, text }) => (
            <View key={text} style={styles.feature}>
              <IconCircle name={icon} size={circleSizes.md} backgroundColor={colors.lightOverlay} />
              <AppText variant="bodyStrong" color={colors.white} style={styles.featureText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollContent>
      <FooterButton label="Get started" variant="white" onPress={onNext} style={styles.button} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { alignItems: 'center', gap: spacing.md },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.full,
  },
  features: { maxWidth: '100%', gap: spacing.lg, marginTop: spacing.xxl },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flexShrink: 1 },
  button: { margin: spacing.lg },
});
