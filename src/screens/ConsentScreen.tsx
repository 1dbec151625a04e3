import { Card } from '../components/Common/Card';
import { Header } from '../components/Common/Header';
import { RowContent } from '../components/Common/RowContent';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { ConsentNotice } from '../components/Consent/ConsentNotice';
import { FooterButton } from '../components/Common/FooterButton';
import { colors } from '../constants/theme';
import { formatAgencyDate } from '../controllers/RideLog/describeRide';
import { useIsPressGuarded } from '../hooks/useIsPressGuarded';
import { useSchedule, useSetting } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import { useSaveAction } from '../hooks/useSaveAction';
import { requestConfirmation } from '../stores/dialogStore';
import type { ScreenProps } from '../types/navigation';

const WITHDRAW_CONFIRMATION = {
  title: 'Stop taking part?',
  message:
    'No ride can be exported after this. To take back a log that you already shared, ask the researcher.',
  confirmLabel: 'Yes, stop',
  cancelLabel: 'Keep taking part',
};

export function ConsentScreen({ navigation }: ScreenProps<'Consent'>) {
  const { settings } = useContainer();
  const schedule = useSchedule();
  const consentAt = useSetting('consentAt');
  const studyCode = useSetting('studyCode');
  const { isSaving, runSave } = useSaveAction();
  const hasConsent = consentAt !== null;
  // A double tap on the row that opens this screen must not give consent.
  const isPressGuarded = useIsPressGuarded('consent');

  async function toggleConsent() {
    if (isPressGuarded) return;
    if (hasConsent && !(await requestConfirmation(WITHDRAW_CONFIRMATION))) return;
    await runSave(() => settings.setConsent(!hasConsent));
  }

  return (
    <Screen
      header={
        <Header
          title="Research study"
          subtitle={hasConsent ? 'Taking part' : 'Not taking part'}
          onBack={navigation.goBack}
        />
      }
      footer={
        <FooterButton
          label={hasConsent ? 'Stop taking part' : 'I agree'}
          isBusy={isSaving}
          onPress={toggleConsent}
        />
      }
    >
      <ScrollContent>
        {hasConsent && (
          <Card>
            <RowContent
              icon="checkmark"
              iconColor={colors.green}
              title={`Agreed on ${formatAgencyDate(schedule, consentAt)}`}
              detail={`Study code:\n${studyCode}`}
            />
          </Card>
        )}
        <ConsentNotice />
      </ScrollContent>
    </Screen>
  );
}
