import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '../stores/dialogStore';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen closes with unsaved changes. Call the returned function after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: 'Leave without saving?',
        message: 'Your changes will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
