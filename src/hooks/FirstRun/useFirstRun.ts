import { useState } from 'react';

import { useHelperForm } from '../Helpers/useHelperForm';
import { useHelpers } from '../useAppData';
import { useContainer } from '../useContainer';
import { useSaveAction } from '../useSaveAction';

/** The writes of first run. Each replaces its earlier result, so an interrupted run can start again. */
export function useFirstRun() {
  const { data, pin, settings } = useContainer();
  const { runSave } = useSaveAction();
  const helperForm = useHelperForm(useHelpers()[0]);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  async function completeFirstRun() {
    await runSave(() => settings.updateSettings({ isFirstRunComplete: true }).then(data.deleteUnusedPhotos));
  }

  return {
    helperForm,
    recoveryCode,
    completeFirstRun,
    saveConsent: (hasConsent: boolean) => runSave(() => settings.setConsent(hasConsent)),
    createPin: async (newPin: string) => setRecoveryCode(await pin.createPin(newPin)),
  };
}
