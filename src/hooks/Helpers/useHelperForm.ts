import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { helperInputSchema } from '../../controllers/Helpers/helperInputSchema';
import { formatPhone } from '../../controllers/Helpers/phoneNumbers';
import type { Helper } from '../../types/records';
import { useContainer } from '../useContainer';
import { useSaveAction } from '../useSaveAction';

export type HelperFormValues = Omit<Helper, 'id'>;

const NEW_HELPER: HelperFormValues = { name: '', phone: '', photoFile: null, isPrimary: false };

function getFormValues({ name, phone, photoFile, isPrimary }: Helper): HelperFormValues {
  return { name, phone: formatPhone(phone), photoFile, isPrimary };
}

/** Edits `helper`, or a new helper when it is undefined. */
export function useHelperForm(helper: Helper | undefined) {
  const { helpers, services } = useContainer();
  // A fixed id makes a repeated save update the new helper instead of adding a second one.
  const [helperId] = useState(() => helper?.id ?? services.crypto.createUuid());
  const { isSaving, runSave } = useSaveAction();
  const form = useForm<HelperFormValues>({
    resolver: zodResolver(helperInputSchema),
    defaultValues: helper ? getFormValues(helper) : NEW_HELPER,
  });

  /** Resolves to false when a field is invalid or the write fails. Both are shown to the user. */
  async function saveHelper(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await runSave(() => helpers.saveHelper({ ...values, id: helperId }));
    })();
    return isSaved;
  }

  return { form, isSaving, saveHelper };
}
