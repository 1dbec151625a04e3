import type { PracticeState } from '../../types/rideControllers';
import { useContainer } from '../useContainer';
import type { StepAction } from './stepActions';
import { useStepActions } from './useStepActions';

/** The step's real buttons, with "Next" first wherever the bus, not the rider, would move a real ride on. */
export function usePracticeActions(state: PracticeState, onFinish: () => void): StepAction[] {
  const { practice } = useContainer();
  const showNextStep = state.stepIndex === state.stepCount - 1 ? onFinish : practice.showNextStep;
  const realActions = useStepActions({
    performAction: showNextStep,
    finishTrip: onFinish,
    isFinishing: false,
  });
  const advancingAction = realActions.find(({ effect }) => effect === 'advance');
  const contactActions = realActions.filter(({ effect }) => effect === 'contact');
  const nextAction: StepAction = {
    label: 'Next',
    icon: 'play',
    isFilled: true,
    effect: 'advance',
    onPress: showNextStep,
  };
  const missAction: StepAction = {
    label: 'Practice missing the stop',
    isOptional: true,
    isFilled: false,
    effect: 'override',
    onPress: practice.missStop,
  };

  return [
    { ...(advancingAction ?? nextAction), isFilled: true },
    ...contactActions.map((action) => ({ ...action, isFilled: false })),
    ...(state.canMissStop ? [missAction] : []),
  ];
}
