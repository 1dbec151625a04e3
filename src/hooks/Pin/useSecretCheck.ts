import { useState } from 'react';
import { useStore } from 'zustand';

import type { PinCheck } from '../../types/dataControllers';
import { runWithFallback } from '../../utils/async';
import { formatCount } from '../../utils/formatCount';
import { useContainer } from '../useContainer';

type SecretName = 'PIN' | 'code';

function getErrorMessage(check: PinCheck | null, secretName: SecretName): string | undefined {
  if (!check) return `The ${secretName} could not be checked. Try again.`;
  if (check.result !== 'rejected') return undefined;
  return `Wrong ${secretName}. ${formatCount(check.attemptsLeft, 'try', 'tries')} left.`;
}

/** Checks a PIN or a recovery code. `checkSecret` resolves to whether it was accepted. */
export function useSecretCheck(secretName: SecretName, verifySecret: (secret: string) => Promise<PinCheck>) {
  const lockedOutUntilMs = useStore(useContainer().pin.store, (state) => state.lockedOutUntilMs);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function checkSecret(secret: string): Promise<boolean> {
    const check = await runWithFallback<PinCheck | null>(() => verifySecret(secret), null);
    setErrorMessage(getErrorMessage(check, secretName));
    return check?.result === 'accepted';
  }

  return { errorMessage, lockedOutUntilMs, checkSecret };
}
