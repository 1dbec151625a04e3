import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { colors } from '../../constants/theme';
import { useSecretCheck } from '../../hooks/Pin/useSecretCheck';
import { useContainer } from '../../hooks/useContainer';
import { useSaveAction } from '../../hooks/useSaveAction';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { FieldError } from '../Common/FieldError';
import { FormTextField } from '../Common/FormTextField';
import { RowContent } from '../Common/RowContent';
import { ScrollContent } from '../Common/ScrollContent';
import { LockoutCard } from './LockoutCard';

const formSchema = z.object({ code: z.string().trim().min(1, 'Type the code first.') });

type RecoveryCodeFormProps = { onAccepted(): void };

export function RecoveryCodeForm({ onAccepted }: RecoveryCodeFormProps) {
  const { pin } = useContainer();
  const { errorMessage, lockedOutUntilMs, checkSecret } = useSecretCheck('code', pin.verifyRecoveryCode);
  // One check at a time, so that a double tap uses one attempt.
  const { runSave } = useSaveAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  const submitCode = handleSubmit(({ code }) =>
    runSave(async () => {
      if (await checkSecret(code)) onAccepted();
    }),
  );

  if (lockedOutUntilMs !== null) return <LockoutCard untilMs={lockedOutUntilMs} />;
  return (
    <ScrollContent>
      <Card>
        <FormTextField
          control={control}
          name="code"
          label="Recovery code"
          hint="The 8 letters and numbers that you wrote down with the PIN."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => submitCode()}
        />
        <FieldError message={errorMessage} />
        <Button label="Check the code" onPress={submitCode} />
      </Card>
      <Card>
        <RowContent
          icon="shield-checkmark"
          iconColor={colors.green}
          title="Nothing is deleted"
          detail="Trips, helpers and rides all stay."
        />
      </Card>
      <AppText variant="caption" color={colors.textSecondary} align="center">
        Lost the code too? Remove NextBell and install it again. That deletes all of its data.
      </AppText>
    </ScrollContent>
  );
}
