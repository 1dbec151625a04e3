import { useSpeech } from '../../hooks/useSpeech';
import { PillButton } from './PillButton';

type ReadAloudButtonProps = { text: string };

export function ReadAloudButton({ text }: ReadAloudButtonProps) {
  const speakText = useSpeech();
  return <PillButton label="Read aloud" icon="volume-high" onPress={() => speakText(text)} />;
}
