import { useState } from 'react';

import type { BoardingOption } from '../../controllers/Transit/boardingOptions';
import { createTripLeg } from '../../controllers/Transit/legPatterns';
import type { EditorStart } from '../../controllers/TripEditor/editorStart';
import { pushStep, type EditorStep } from '../../controllers/TripEditor/editorSteps';
import { restoreSelection, selectBoardStop, selectOption } from '../../controllers/TripEditor/legSelection';
import { setDraftLeg } from '../../stores/tripDraftStore';
import type { Stop, TripLeg } from '../../types/transit';
import { useSchedule } from '../useAppData';

/** The editor's step and its choice of stops. The draft's `leg` changes only when all three are chosen. */
export function useEditorSteps(start: EditorStart, leg: TripLeg | null) {
  const schedule = useSchedule();
  const [history, setHistory] = useState(start.history);
  const [selection, setSelection] = useState(() => restoreSelection(schedule, start.leg));
  const { boardStop, option, alightIndex } = selection;
  const previousStep = history.previousSteps.at(-1);

  const openStep = (step: EditorStep) => setHistory((current) => pushStep(current, step));

  return {
    step: history.step,
    selection,
    openStep,
    /** Null on the step that the editor closes from. */
    openPreviousStep: previousStep ? () => openStep(previousStep) : null,

    /** Drops any choice that was abandoned with Back, so that the step shows the draft's leg. */
    changeStep(step: EditorStep) {
      setSelection(restoreSelection(schedule, leg));
      openStep(step);
    },

    confirmBoardStop(stop: Stop) {
      if (stop.id !== boardStop?.id) setSelection(selectBoardStop(schedule, stop, leg));
      openStep('route');
    },

    confirmOption(nextOption: BoardingOption) {
      if (boardStop && nextOption.key !== option?.key) setSelection(selectOption(boardStop, nextOption, leg));
      openStep('alightStop');
    },

    selectAlightIndex: (stopIndex: number) => setSelection({ ...selection, alightIndex: stopIndex }),

    confirmAlightStop() {
      if (!option || alightIndex === null) return;
      setDraftLeg(createTripLeg(schedule, { ...option, alightIndex }));
      openStep('details');
    },
  };
}
