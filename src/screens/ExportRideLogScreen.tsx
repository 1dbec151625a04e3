import { useState } from 'react';

import { AppText } from '../components/Common/AppText';
import { Button } from '../components/Common/Button';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { StateCard } from '../components/Common/StateCard';
import { RideLogStatus } from '../components/RideHistory/RideLogStatus';
import { ExportPreview } from '../components/Settings/ExportPreview';
import { FooterButton } from '../components/Common/FooterButton';
import { colors } from '../constants/theme';
import { FIXED_BAR_MAX_TEXT_SCALE } from '../constants/typography';
import { useRideDeletion } from '../hooks/RideHistory/useRideDeletion';
import { useSetting } from '../hooks/useAppData';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useContainer } from '../hooks/useContainer';
import { useSaveAction } from '../hooks/useSaveAction';
import type { RideLogExport } from '../types/dataControllers';
import type { ScreenProps } from '../types/navigation';

const SHARE_FAILURE = {
  title: 'The file was not shared',
  message: 'Your rides are still here. Check that the phone has free space, then try again.',
};

export function ExportRideLogScreen({ navigation }: ScreenProps<'ExportRideLog'>) {
  const { rideLogs } = useContainer();
  const hasConsent = useSetting('consentAt') !== null;
  const { status, value: rideLogExport, reloadValue } = useAsyncValue(rideLogs.createExport);
  const { isSaving: isSharing, runSave } = useSaveAction(SHARE_FAILURE);
  const confirmDeletion = useRideDeletion(reloadValue);
  // The share sheet does not report whether the file was sent, so deletion is only offered.
  const [hasOpenedShareSheet, setHasOpenedShareSheet] = useState(false);
  const header = <Header title="Export ride log" onBack={navigation.goBack} />;

  async function shareFile(content: RideLogExport) {
    if (await runSave(() => rideLogs.shareExport(content))) setHasOpenedShareSheet(true);
  }

  if (status !== 'ready') {
    return (
      <Screen header={header}>
        <RideLogStatus status={status} onRetry={reloadValue} />
      </Screen>
    );
  }
  if (!hasConsent || rideLogExport.rideIds.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent isCentered>
          {hasConsent ? (
            <StateCard
              icon="document-text"
              title="No rides to export"
              message="Come back after a ride. Only rides taken while in the study are exported."
            />
          ) : (
            <StateCard
              icon="school"
              title="You are not in the study"
              message="Rides can be exported only after you agree to take part."
            >
              <Button label="About the study" onPress={() => navigation.navigate('Consent')} />
            </StateCard>
          )}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <FooterButton label="Share the file" isBusy={isSharing} onPress={() => shareFile(rideLogExport)} />
          {hasOpenedShareSheet && (
            <Button
              label="Delete these rides"
              variant="text"
              color={colors.red}
              maxTextScale={FIXED_BAR_MAX_TEXT_SCALE}
              onPress={() => confirmDeletion(rideLogExport.rideIds)}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <ExportPreview rideLogExport={rideLogExport} />
        <AppText variant="caption" color={colors.textSecondary} align="center">
          Sharing deletes nothing. The rides stay in Ride history.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
