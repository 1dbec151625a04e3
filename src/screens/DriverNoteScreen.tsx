import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '../components/Common/AppText';
import { FooterButton } from '../components/Common/FooterButton';
import { Card } from '../components/Common/Card';
import { FormTextField } from '../components/Common/FormTextField';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { DriverCard } from '../components/Help/DriverCard';
import { DRIVER_CARD_NOTE_MAX_LENGTH } from '../constants/limits';
import { getDriverRequest } from '../controllers/Help/getDriverRequest';
import { driverCardNoteSchema } from '../controllers/Settings/settingsInputSchemas';
import { useHelpers, useSetting, useTrips } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSaveAction } from '../hooks/useSaveAction';
import type { ScreenProps } from '../types/navigation';

const formSchema = z.object({ driverCardNote: driverCardNoteSchema });

export function DriverNoteScreen({ navigation }: ScreenProps<'DriverNote'>) {
  const { settings } = useContainer();
  const [previewTrip] = useTrips();
  const [helper] = useHelpers();
  const { isSaving, runSave } = useSaveAction();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { driverCardNote: useSetting('driverCardNote') },
    mode: 'onChange',
  });
  const note = useWatch({ control, name: 'driverCardNote' });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const saveNote = handleSubmit(async (values) => {
    if (!(await runSave(() => settings.updateSettings(values)))) return;
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  const saveButton = <FooterButton label="Save" icon="checkmark" isBusy={isSaving} onPress={saveNote} />;

  return (
    <Screen
      header={
        <Header title="Driver card" subtitle="The rider opens it from Help" onBack={navigation.goBack} />
      }
      footer={saveButton}
    >
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="driverCardNote"
            label="A line for the driver"
            hint={`Optional, up to ${DRIVER_CARD_NOTE_MAX_LENGTH} characters. For example: Please speak slowly.`}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        </Card>
        <AppText role="heading" variant="label">
          What the driver sees
        </AppText>
        <DriverCard
          request={getDriverRequest(previewTrip)}
          note={note.trim()}
          helper={helper}
          size="preview"
        />
      </ScrollContent>
    </Screen>
  );
}
