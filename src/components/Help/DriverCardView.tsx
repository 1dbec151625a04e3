import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../../constants/typography';
import { describeDriverCard, getDriverRequest } from '../../controllers/Help/getDriverRequest';
import { useGuidedTrip } from '../../hooks/Help/useGuidedTrip';
import { useIsPractice } from '../../hooks/Help/useIsPractice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHelpers, useSetting, useTrips } from '../../hooks/useAppData';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { Trip } from '../../types/records';
import { FooterButton } from '../Common/FooterButton';
import { Chip } from '../Common/Chip';
import { ReadAloudButton } from '../Common/ReadAloudButton';
import { Screen } from '../Common/Screen';
import { ScrollContent } from '../Common/ScrollContent';
import { CloseHelpButton } from './CloseHelpButton';
import { DriverCard } from './DriverCard';
import { TripPicker } from './TripPicker';

type DriverCardViewProps = { onBack(): void };

export function DriverCardView({ onBack }: DriverCardViewProps) {
  const insets = useSafeAreaInsets();
  const { trip: guidedTrip, instructionKind } = useGuidedTrip();
  const isPractice = useIsPractice();
  const hasTrips = useTrips().length > 0;
  const [helper] = useHelpers();
  const note = useSetting('driverCardNote');
  const [selectedTrip, setSelectedTrip] = useState<Trip>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const request = getDriverRequest(guidedTrip ?? selectedTrip, instructionKind);
  const speech = describeDriverCard(request, note, helper);
  useAnnouncement(speech);
  useBackHandler(isPickerOpen ? null : onBack);

  function selectTrip(trip: Trip) {
    setSelectedTrip(trip);
    setIsPickerOpen(false);
  }

  if (isPickerOpen) return <TripPicker onSelect={selectTrip} onBack={() => setIsPickerOpen(false)} />;

  const toolbar = (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.md }]}>
      <ReadAloudButton text={speech} />
      <CloseHelpButton />
    </View>
  );
  const pickerButton = (
    <FooterButton
      label={selectedTrip ? 'Pick another trip' : 'Pick my trip'}
      icon="bus"
      variant="outlined"
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen header={toolbar} footer={!guidedTrip && hasTrips && pickerButton}>
      <ScrollContent contentContainerStyle={styles.content}>
        {isPractice && (
          <Chip label="Practice" icon="school" tone="notice" maxTextScale={FIXED_BAR_MAX_TEXT_SCALE} />
        )}
        <DriverCard request={request} note={note} helper={helper} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.sm, paddingTop: spacing.xs },
});
