import { useEffect, useState } from 'react';

import { Button } from '../components/Common/Button';
import { FooterButton } from '../components/Common/FooterButton';
import { Card } from '../components/Common/Card';
import { Header } from '../components/Common/Header';
import { Screen } from '../components/Common/Screen';
import { ScrollContent } from '../components/Common/ScrollContent';
import { HelperFields } from '../components/Helpers/HelperFields';
import { PrimaryHelperField } from '../components/Helpers/PrimaryHelperField';
import { colors } from '../constants/theme';
import { useDeleteHelper } from '../hooks/Helpers/useDeleteHelper';
import { useHelperForm } from '../hooks/Helpers/useHelperForm';
import { useHelpers } from '../hooks/useAppData';
import { useContainer } from '../hooks/useContainer';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { ScreenProps } from '../types/navigation';

export function HelperEditorScreen({ navigation, route }: ScreenProps<'HelperEditor'>) {
  const { data } = useContainer();
  // The helpers at opening, so that a save or a delete does not change the screen while it closes.
  const [initialHelpers] = useState(useHelpers());
  const helper = initialHelpers.find(({ id }) => id === route.params.helperId);
  const { form, isSaving, saveHelper } = useHelperForm(helper);
  const deleteHelper = useDeleteHelper();
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  useEffect(() => () => void data.deleteUnusedPhotos(), [data]);

  async function closeOnSuccess(write: Promise<boolean>) {
    if (!(await write)) return;
    disableGuard();
    navigation.popTo('Helpers');
  }

  const saveButton = (
    <FooterButton
      label="Save helper"
      icon="checkmark"
      isBusy={isSaving}
      onPress={() => closeOnSuccess(saveHelper())}
    />
  );

  return (
    <Screen
      header={<Header title={helper ? 'Edit helper' : 'New helper'} onBack={navigation.goBack} />}
      footer={saveButton}
    >
      <ScrollContent>
        <Card>
          <HelperFields form={form} />
        </Card>
        <PrimaryHelperField
          control={form.control}
          isLocked={helper?.isPrimary ?? initialHelpers.length === 0}
        />
        {helper && (
          <Button
            label="Delete helper"
            icon="trash"
            variant="outlined"
            color={colors.red}
            onPress={() => closeOnSuccess(deleteHelper(helper))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
