import { colors } from '../../constants/theme';
import type { useHelperForm } from '../../hooks/Helpers/useHelperForm';
import { requestConfirmation } from '../../stores/dialogStore';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { ScrollContent } from '../Common/ScrollContent';
import { HelperFields } from '../Helpers/HelperFields';
import { SetupPage } from './SetupPage';

const SKIP_CONFIRMATION = {
  title: 'Finish without saving this helper?',
  message: 'What you entered will be lost. You can add a helper later.',
  confirmLabel: 'Finish without saving',
  cancelLabel: 'Keep editing',
};

type HelperPageProps = { helperForm: ReturnType<typeof useHelperForm>; onBack(): void; onNext(): void };

export function HelperPage({ helperForm, onBack, onNext }: HelperPageProps) {
  const { form, isSaving, saveHelper } = helperForm;
  const { isDirty } = form.formState;

  async function saveAndContinue() {
    if (await saveHelper()) onNext();
  }

  async function skipHelper() {
    if (!isDirty || (await requestConfirmation(SKIP_CONFIRMATION))) onNext();
  }

  return (
    <SetupPage
      step="helper"
      onBack={onBack}
      mainAction={{ label: 'Save', isBusy: isSaving, onPress: saveAndContinue }}
      secondaryAction={{ label: 'Later', onPress: skipHelper }}
    >
      <ScrollContent>
        <AppText color={colors.textSecondary}>Add someone the rider can call or text during a ride.</AppText>
        <Card>
          <HelperFields form={form} />
        </Card>
      </ScrollContent>
    </SetupPage>
  );
}
