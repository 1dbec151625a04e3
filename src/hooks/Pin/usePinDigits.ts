import { useRef, useState } from 'react';

import { PIN_LENGTH } from '../../constants/limits';

/** Collects digits and submits each full PIN. Digits typed during a submission start the next PIN. */
export function usePinDigits(onSubmit: (pin: string) => Promise<unknown>) {
  // State updates too late for several presses in one frame.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);

  async function appendDigit(digit: string) {
    const digits = digitsRef.current + digit;
    const isComplete = digits.length === PIN_LENGTH;
    digitsRef.current = isComplete ? '' : digits;
    setDigitCount(digits.length);
    if (!isComplete) return;
    await onSubmit(digits);
    setDigitCount(digitsRef.current.length);
  }

  function deleteDigit() {
    digitsRef.current = digitsRef.current.slice(0, -1);
    setDigitCount(digitsRef.current.length);
  }

  return { digitCount, appendDigit, deleteDigit };
}
