import { openHelp } from '../../stores/helpStore';
import { useHelperContact } from '../Help/useHelperContact';
import { useHelpers } from '../useAppData';
import { getStepActions, type StepAction, type StepHandlers } from './stepActions';
import { useRideView } from './useRideView';

export function useStepActions(
  handlers: Pick<StepHandlers, 'performAction' | 'finishTrip' | 'isFinishing'>,
): StepAction[] {
  const { callHelper, textHelper } = useHelperContact();
  const [helper] = useHelpers();
  const kind = useRideView(({ status }) => status.instructionKind);
  const phase = useRideView(({ status }) => status.phase);
  const canUndoBoarding = useRideView(({ status }) => status.canUndoBoarding);
  const isSignalWeak = useRideView(({ status }) => status.isSignalWeak);
  const isBusMissing = useRideView(
    ({ busWait }) => busWait !== null && (busWait.hasSkippedLateBus || busWait.isServiceOver),
  );

  return getStepActions(
    { kind, phase, canUndoBoarding, isSignalWeak, isBusMissing, helper },
    { ...handlers, callHelper, textHelper, openHelp },
  );
}
