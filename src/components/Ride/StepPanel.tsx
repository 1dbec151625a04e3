import { useRideView } from '../../hooks/Ride/useRideView';
import { useStepArea } from '../../hooks/Ride/useStepArea';
import { MaxTextScaleContext } from '../Common/AppText';
import { AlightStopPanel } from './AlightStopPanel';
import { BoardStopPanel } from './BoardStopPanel';
import { BusPanel } from './BusPanel';
import { HelperPanel } from './HelperPanel';
import { LastBusHome } from './LastBusHome';
import { ProgressPanel } from './ProgressPanel';

function PanelContent() {
  const kind = useRideView(({ status }) => status.instructionKind);
  const phase = useRideView(({ status }) => status.phase);

  switch (kind) {
    case 'goToStop':
      return <BoardStopPanel />;
    case 'waitForBus':
    case 'getOnBus':
    case 'busLate':
      return <BusPanel />;
    case 'stayOnBus':
    case 'checkpoint':
    case 'bellWarning':
    case 'ringBell':
      return <ProgressPanel />;
    case 'getOff':
      return <AlightStopPanel />;
    case 'arrived':
    case 'offBus':
      return <LastBusHome />;
    case 'missedStop':
    case 'stayHere':
      return <HelperPanel />;
    case 'wrongBus':
      return <AlightStopPanel hasThumbnail />;
    case 'weakSignal':
      if (phase === 'walkingToStop') return <BoardStopPanel />;
      // The stop count is not shown aboard, because it may be out of date.
      return phase === 'waiting' ? <BusPanel /> : <AlightStopPanel hasThumbnail />;
  }
}

/** The secondary detail of the current step. On a small phone its text grows less, so that it stays in view. */
export function StepPanel() {
  return (
    <MaxTextScaleContext value={useStepArea().panelMaxTextScale}>
      <PanelContent />
    </MaxTextScaleContext>
  );
}
