import { usePracticeActions } from '../../hooks/Ride/usePracticeActions';
import { useContainer } from '../../hooks/useContainer';
import type { PracticeState } from '../../types/rideControllers';
import { PracticeBanner } from './PracticeBanner';
import { RideFrame } from './RideFrame';
import { RideStep } from './RideStep';

type PracticeStepProps = { state: PracticeState; onFinish(): void; onExit(): void };

export function PracticeStep({ state, onFinish, onExit }: PracticeStepProps) {
  const { practice } = useContainer();
  const { stepIndex, stepCount } = state;
  const actions = usePracticeActions(state, onFinish);
  const banner = (
    <PracticeBanner
      caption={`Step ${stepIndex + 1} of ${stepCount}`}
      onBack={stepIndex > 0 ? practice.showPreviousStep : undefined}
    />
  );

  return (
    <RideFrame banner={banner} onRepeat={practice.repeatInstruction} onEndTrip={onExit}>
      <RideStep actions={actions} stepIndex={stepIndex} />
    </RideFrame>
  );
}
