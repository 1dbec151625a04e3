import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../../constants/theme';
import { describePracticeTopics } from '../../controllers/RideLog/describeProgress';
import { summarizeRides } from '../../controllers/RideLog/summarizeRides';
import type { RideLog } from '../../types/records';
import { SectionHeading } from '../Caregiver/SectionHeading';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Discs } from '../Common/Discs';
import { RowContent } from '../Common/RowContent';

type ProgressSummaryProps = { rideLogs: RideLog[] };

export function ProgressSummary({ rideLogs }: ProgressSummaryProps) {
  const summary = summarizeRides(rideLogs);
  const { rideCount, arrivedWithoutHelpCount } = summary;
  const topics = describePracticeTopics(summary);

  return (
    <>
      <LinearGradient accessible colors={gradients.navy} style={styles.panel}>
        <Discs color={colors.brandDisc} />
        <AppText variant="instruction" color={colors.white}>
          {arrivedWithoutHelpCount} of {rideCount}
        </AppText>
        <AppText variant="bodyStrong" color={colors.white}>
          {rideCount === 1 ? 'ride' : 'rides'} arrived without a call or text for help
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * arrivedWithoutHelpCount) / rideCount}%` }]} />
        </View>
      </LinearGradient>
      <SectionHeading title="What to practice" />
      <Card>
        {topics.map(({ title, reason }) => (
          <RowContent key={title} icon="school" title={title} detail={reason} />
        ))}
        {topics.length === 0 && (
          <RowContent
            icon="thumbs-up"
            iconColor={colors.green}
            title="Nothing stands out"
            detail="No missed stops and no wrong buses"
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.panel, overflow: 'hidden' },
  track: { marginTop: spacing.md, borderRadius: radii.full, backgroundColor: colors.lightOverlay },
  bar: { height: spacing.md, borderRadius: radii.full, backgroundColor: colors.brand },
});
