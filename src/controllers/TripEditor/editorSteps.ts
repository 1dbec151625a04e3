export const EDITOR_STEPS = ['boardStop', 'route', 'alightStop', 'details', 'review'] as const;

export type EditorStep = (typeof EDITOR_STEPS)[number];

/** The steps that Back returns through, ending with the current one. */
export type StepHistory = { previousSteps: EditorStep[]; step: EditorStep };

/** The history of a caregiver who has completed every step before `step`. */
export function createStepHistory(step: EditorStep): StepHistory {
  return { previousSteps: EDITOR_STEPS.slice(0, EDITOR_STEPS.indexOf(step)), step };
}

/** Opening a step that is already in the history returns to it, so Back never loops. */
export function pushStep({ previousSteps, step: currentStep }: StepHistory, step: EditorStep): StepHistory {
  const visitedSteps = [...previousSteps, currentStep];
  const stepIndex = visitedSteps.indexOf(step);
  return { previousSteps: stepIndex < 0 ? visitedSteps : visitedSteps.slice(0, stepIndex), step };
}
