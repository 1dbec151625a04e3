import { useState } from 'react';

import { useBackHandler } from '../useBackHandler';

export const SETUP_STEPS = [
  'consent',
  'pin',
  'recoveryCode',
  'location',
  'backgroundLocation',
  'notifications',
  'helper',
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** `step` is undefined on the welcome page. Back follows the history, so a skipped step stays skipped. */
export function useFirstRunSteps() {
  const [history, setHistory] = useState<SetupStep[]>([]);
  const step = history.at(-1);

  // Both build on this render's history, so a repeated call has no further effect.
  const goToStep = (nextStep: SetupStep) => setHistory([...history, nextStep]);
  const goBack = () => setHistory(history.slice(0, -1));

  useBackHandler(step ? goBack : null);
  return { step, goToStep, goBack };
}
