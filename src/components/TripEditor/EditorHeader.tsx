import { EDITOR_STEPS, type EditorStep } from '../../controllers/TripEditor/editorSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Header } from '../Common/Header';
import { StepProgress } from '../Common/StepProgress';

const STEP_TITLES: Record<EditorStep, string> = {
  boardStop: 'Where to get on?',
  route: 'Which bus?',
  alightStop: 'Where to get off?',
  details: 'Name and photos',
  review: 'Check and save',
};

type EditorHeaderProps = { editorName: string; step: EditorStep; onBack(): void };

export function EditorHeader({ editorName, step, onBack }: EditorHeaderProps) {
  const stepIndex = EDITOR_STEPS.indexOf(step);
  useAnnouncement(STEP_TITLES[step]);

  return (
    <Header
      title={STEP_TITLES[step]}
      subtitle={`${editorName} · step ${stepIndex + 1} of ${EDITOR_STEPS.length}`}
      onBack={onBack}
    >
      <StepProgress stepIndex={stepIndex} stepCount={EDITOR_STEPS.length} />
    </Header>
  );
}
