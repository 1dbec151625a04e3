import { useIsFocused } from '@react-navigation/native';

import { useIsCaregiverMode } from '../useAppData';
import { useBackHandler } from '../useBackHandler';

/** Takes over Android's back button, except while another screen or the PIN pad covers the editor. */
export function useEditorBackHandler(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  const isCaregiverMode = useIsCaregiverMode();
  useBackHandler(isFocused && isCaregiverMode ? onBack : null);
}
