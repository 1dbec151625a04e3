import { useEffect, useRef } from 'react';

import { runIgnoringErrors } from '../utils/async';
import { useContainer } from './useContainer';

/** Returns a function that reads text aloud on request. The speech stops when the component unmounts. */
export function useSpeech(): (text: string) => void {
  const { services, ride } = useContainer();
  const hasSpokenRef = useRef(false);

  useEffect(
    () => () => {
      // During a ride the speaker may already be giving an instruction, which must finish.
      if (hasSpokenRef.current && !ride.store.getState().view) {
        void runIgnoringErrors(() => services.speaker.stopSpeech());
      }
    },
    [services, ride],
  );

  return function speakText(text) {
    hasSpokenRef.current = true;
    void runIgnoringErrors(() => services.speaker.speakText(text));
  };
}
