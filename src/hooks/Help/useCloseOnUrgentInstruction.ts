import { useEffect } from 'react';

import { closeDialog } from '../../stores/dialogStore';
import { closeHelp } from '../../stores/helpStore';
import type { InstructionKind } from '../../types/ride';
import { useGuidedTrip } from './useGuidedTrip';

const URGENT_KINDS: InstructionKind[] = ['ringBell', 'getOff', 'arrived', 'missedStop'];

/** Closes Help and any dialog when an instruction appears that the rider must follow at once. */
export function useCloseOnUrgentInstruction(): void {
  const { instructionKind } = useGuidedTrip();

  useEffect(() => {
    if (!instructionKind || !URGENT_KINDS.includes(instructionKind)) return;
    closeDialog();
    closeHelp();
  }, [instructionKind]);
}
