import { useEffect } from 'react';

import { URGENT_KINDS } from '../../constants/instructions';
import { closeDialog } from '../../stores/dialogStore';
import { closeHelp } from '../../stores/helpStore';
import { useGuidedTrip } from './useGuidedTrip';

/** Closes Help and any dialog when an instruction appears that the rider must follow at once. */
export function useCloseOnUrgentInstruction(): void {
  const { instructionKind } = useGuidedTrip();

  useEffect(() => {
    if (!instructionKind || !URGENT_KINDS.includes(instructionKind)) return;
    closeDialog();
    closeHelp();
  }, [instructionKind]);
}
