import { BOARDING, CHECKPOINT } from '../../constants/rideThresholds';
import type { InstructionKind } from '../../types/ride';
import type { RideState } from '../../types/rideEngine';
import { isSignalWeak } from './rideQueries';

function getWaitingKind(busDueMs: number | null, nowMs: number): InstructionKind {
  if (busDueMs === null || nowMs < busDueMs - BOARDING.getOnLeadMs) return 'waitForBus';
  return nowMs > busDueMs + BOARDING.lateGraceMs ? 'busLate' : 'getOnBus';
}

/** The one instruction to show. The conditions are in order of precedence. */
export function getInstructionKind(state: RideState, nowMs: number): InstructionKind {
  const { phase, isOffBus, journey } = state;
  const { checkpointCard } = journey;
  if (journey.hasMissedStop) return isOffBus ? 'stayHere' : 'missedStop';
  if (phase === 'arrived') return isOffBus ? 'offBus' : 'arrived';
  if (journey.isWrongBus) return 'wrongBus';
  if (phase === 'alight') return 'getOff';
  if (journey.ringBellMs !== null) return 'ringBell';
  if (isSignalWeak(state, nowMs)) return 'weakSignal';
  if (checkpointCard && nowMs - checkpointCard.startMs < CHECKPOINT.cardDurationMs) return 'checkpoint';
  if (phase === 'approaching') return 'bellWarning';
  if (phase === 'onBoard') return 'stayOnBus';
  return phase === 'waiting' ? getWaitingKind(state.busDueMs, nowMs) : 'goToStop';
}
