import { useState } from 'react';

import { PIN_LENGTH } from '../../constants/limits';
import { useSaveAction } from '../../hooks/useSaveAction';
import { PinPad } from './PinPad';

const SAVE_FAILURE = {
  title: 'The PIN was not saved',
  message: 'Type it again. If this keeps happening, restart the phone.',
};

type NewPinPadProps = {
  /** Receives a PIN that was typed the same way twice. A rejection is reported, and entry restarts. */
  onSave(pin: string): Promise<void>;
};

export function NewPinPad({ onSave }: NewPinPadProps) {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const { runSave } = useSaveAction(SAVE_FAILURE);

  async function submitPin(pin: string) {
    setHasMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) await runSave(() => onSave(pin));
    setFirstPin(firstPin === null ? pin : null);
  }

  if (firstPin === null) {
    return (
      <PinPad
        title={`Choose ${PIN_LENGTH} digits`}
        hint="The PIN protects trips, helpers and settings. The rider never needs it."
        errorMessage={hasMismatch ? 'The two PINs were not the same. Start again.' : undefined}
        onSubmit={submitPin}
      />
    );
  }
  return <PinPad title="Type it again" hint="This checks that you typed it right." onSubmit={submitPin} />;
}
