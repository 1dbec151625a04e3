import { colors } from '../../constants/theme';
import { useSetting } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContainer } from '../../hooks/useContainer';
import { useSaveAction } from '../../hooks/useSaveAction';
import { requestConfirmation } from '../../stores/dialogStore';
import { Card } from '../Common/Card';
import { ListRow } from '../Common/ListRow';

const DELETE_CONFIRMATION = {
  title: 'Delete all data?',
  message:
    'This removes every trip, photo, helper and ride, and the PIN, from this phone. It cannot be undone.',
  confirmLabel: 'Delete everything',
  cancelLabel: 'Keep my data',
  isDestructive: true,
};

const DELETE_FAILURE = {
  title: 'Some data was not deleted',
  message: 'Restart the phone, then use “Delete all data” in Settings again.',
};

export function PrivacyCard() {
  const { data } = useContainer();
  const navigation = useAppNavigation();
  const hasConsent = useSetting('consentAt') !== null;
  const { isSaving: isDeleting, runSave } = useSaveAction(DELETE_FAILURE);

  async function confirmDeletion() {
    if (await requestConfirmation(DELETE_CONFIRMATION)) await runSave(data.deleteAllData);
  }

  return (
    <Card>
      <ListRow
        icon="keypad"
        iconColor={colors.navy}
        title="Change PIN"
        onPress={() => navigation.navigate('ChangePin')}
      />
      <ListRow
        icon="school"
        title="Research study"
        detail={hasConsent ? 'Taking part' : 'Not taking part'}
        onPress={() => navigation.navigate('Consent')}
      />
      <ListRow
        icon="share"
        iconColor={colors.blue}
        title="Export ride log"
        onPress={() => navigation.navigate('ExportRideLog')}
      />
      <ListRow
        icon="trash"
        iconColor={colors.red}
        title="Delete all data"
        titleColor={colors.red}
        detail={isDeleting ? 'Deleting…' : undefined}
        onPress={confirmDeletion}
      />
    </Card>
  );
}
