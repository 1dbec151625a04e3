import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from './useAnnouncement';
import { useSetting } from './useAppData';
import { useSpeech } from './useSpeech';

/** Speaks `text` when it changes, if voice prompts are on. Returns a function that speaks it on request. */
export function usePrompt(text: string): () => void {
  const speakText = useSpeech();
  const isVoiceOn = useSetting('voice');
  const speakPrompt = useEffectEvent(speakText);

  useAnnouncement(isVoiceOn ? undefined : text);
  useEffect(() => {
    if (isVoiceOn) speakPrompt(text);
  }, [isVoiceOn, text]);

  return () => speakText(text);
}
