import { INSTRUCTIONS, WARNING_ALERT_TEXTS } from '../../constants/instructions';
import type { InstructionKind, RideAlert } from '../../types/ride';
import type { InstructionText, RideView } from '../../types/rideControllers';
import type { AlertSignal } from '../../types/services';
import { isBeforeBoarding } from './ridePhases';
import { getInstructionText } from './rideView';

/** An alert for the rider. One with the same `key` is raised only once. */
export type Announcement = { key: string; signal: AlertSignal; text: InstructionText };

const WAITING_KINDS: InstructionKind[] = ['waitForBus', 'getOnBus', 'busLate'];
const LOCATION_KEYS = ['locationOff', 'locationDenied', 'locationApproximate'];

/** Boarding again after "I am not on the bus" starts these over. */
const ABOARD_KEY_PATTERN = /^(stayOnBus|checkpoint|bellWarning|ringBell|getOff|arrived|missedStop|wrongBus)/;

function getInstructionKey({ status, busWait }: RideView): string {
  const kind = status.instructionKind;
  if (kind === 'checkpoint') return `${kind}:${status.checkpointId}`;
  if (kind === 'weakSignal') return `${kind}:${isBeforeBoarding(status) ? 'beforeBoarding' : 'aboard'}`;
  if (WAITING_KINDS.includes(kind)) return `${kind}:${busWait?.departure?.scheduledAt ?? 'none'}`;
  return kind;
}

function createInstructionAnnouncement(view: RideView): Announcement {
  const { signal } = INSTRUCTIONS[view.status.instructionKind];
  return { key: getInstructionKey(view), signal, text: view.instruction };
}

function createBellWarning(view: RideView): Announcement {
  const warningView: RideView = { ...view, status: { ...view.status, instructionKind: 'bellWarning' } };
  return createInstructionAnnouncement({ ...warningView, instruction: getInstructionText(warningView) });
}

/** Alerts that wait for a pause, and never displace the notification for the bell or for getting off. */
function listDeferredAnnouncements(view: RideView): Announcement[] {
  const { instructionKind, phase } = view.status;
  const { signal } = INSTRUCTIONS[instructionKind];
  if (signal === 'bell' || signal === 'getOff') return [];

  // A checkpoint's card can cover the bell warning for as long as the warning applies.
  const isBellWarningCovered = instructionKind === 'checkpoint' && phase === 'approaching';
  return [
    ...(isBellWarningCovered ? [createBellWarning(view)] : []),
    ...view.warnings.flatMap((key): Announcement[] => {
      const text = WARNING_ALERT_TEXTS[key];
      return text ? [{ key, signal: 'warning', text }] : [];
    }),
  ];
}

/** Chooses from the view, not from the engine's alerts, so a batch announces only what holds now. */
export function selectAnnouncement(
  view: RideView,
  announcedKeys: string[],
  hasGapElapsed: boolean,
): Announcement | null {
  const candidates = [
    createInstructionAnnouncement(view),
    ...(hasGapElapsed ? listDeferredAnnouncements(view) : []),
  ];
  return candidates.find(({ key }) => !announcedKeys.includes(key)) ?? null;
}

/** Drops the keys of situations that have passed and deserve a new alert if they return. */
export function pruneAnnouncedKeys(announcedKeys: string[], view: RideView, alerts: RideAlert[]): string[] {
  const hasRejoined = alerts.some(({ kind }) => kind === 'rejoined');
  return announcedKeys.filter((key) => {
    if (LOCATION_KEYS.includes(key)) return view.warnings.some((warning) => warning === key);
    if (hasRejoined && (key === 'wrongBus' || key === 'stayOnBus')) return false;
    return !(isBeforeBoarding(view.status) && ABOARD_KEY_PATTERN.test(key));
  });
}
