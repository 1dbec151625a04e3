import { useRef, useState } from 'react';

import { showMessage } from '../stores/dialogStore';

const SAVE_FAILURE = {
  title: 'That was not saved',
  message: 'The phone may be out of space. Nothing you entered is lost. Free some space, then try again.',
};

/** Runs one write at a time and reports a failure. `runSave` resolves to whether the write succeeded. */
export function useSaveAction(failure = SAVE_FAILURE) {
  const [isSaving, setIsSaving] = useState(false);
  // State updates too late to stop a double tap.
  const isRunningRef = useRef(false);

  async function runSave(operation: () => Promise<unknown>): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsSaving(true);
    try {
      await operation();
      return true;
    } catch {
      showMessage(failure);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, runSave };
}
