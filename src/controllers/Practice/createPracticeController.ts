import { createStore } from 'zustand/vanilla';

import { INSTRUCTIONS } from '../../constants/instructions';
import type { SettingsController } from '../../types/dataControllers';
import type { PracticeController, PracticeState, RideView } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import type { AlertPlayer } from '../Ride/createAlertPlayer';
import { createPracticeSteps, type PracticeSteps } from './createPracticeSteps';

export function createPracticeController(
  { schedule, clock }: AppServices,
  settings: SettingsController,
  alertPlayer: AlertPlayer,
): PracticeController {
  const store = createStore<{ practice: PracticeState | null }>(() => ({ practice: null }));
  let steps: PracticeSteps = { rideSteps: [], missedSteps: [] };
  /** The index of the first missed-stop step, or null while the practice follows the plain ride. */
  let missedIndex: number | null = null;

  const getStepIndex = () => store.getState().practice?.stepIndex ?? 0;

  function listSteps(): RideView[] {
    const { rideSteps, missedSteps } = steps;
    return missedIndex === null ? rideSteps : [...rideSteps.slice(0, missedIndex), ...missedSteps];
  }

  function showStep(stepIndex: number): void {
    const view = listSteps()[stepIndex];
    if (!view) return;
    if (missedIndex !== null && stepIndex < missedIndex) missedIndex = null;
    const { status, instruction } = view;
    const canMissStop = missedIndex === null && status.instructionKind === 'getOff';
    store.setState({ practice: { view, stepIndex, stepCount: listSteps().length, canMissStop } });
    const { signal } = INSTRUCTIONS[status.instructionKind];
    alertPlayer.playAlert(signal, instruction.speech, () => settings.store.getState().voice);
  }

  return {
    store,
    showNextStep: () => showStep(getStepIndex() + 1),
    showPreviousStep: () => showStep(getStepIndex() - 1),

    startPractice(trip) {
      steps = createPracticeSteps(schedule, trip, settings.store.getState().warnStops, clock.getNowMs());
      missedIndex = null;
      showStep(0);
    },

    missStop() {
      if (!store.getState().practice?.canMissStop) return;
      missedIndex = getStepIndex() + 1;
      showStep(missedIndex);
    },

    repeatInstruction() {
      const { practice } = store.getState();
      if (practice) void alertPlayer.speakText(practice.view.instruction.speech);
    },

    closePractice() {
      if (!store.getState().practice) return;
      steps = { rideSteps: [], missedSteps: [] };
      alertPlayer.stopSpeech();
      store.setState({ practice: null });
    },
  };
}
