import { formatStopsLeft, getWatchdogText } from '../../constants/instructions';
import { WATCHDOG_DELAY_S } from '../../constants/rideTiming';
import type { InstructionKind } from '../../types/ride';
import type { RideView } from '../../types/rideControllers';
import type { Notifier } from '../../types/services';
import { callService } from './callService';
import { isRidingBus } from './ridePhases';

const KINDS_WITH_COUNT: InstructionKind[] = ['stayOnBus', 'checkpoint', 'bellWarning', 'ringBell'];

/** One ride's quiet progress notification and its watchdog. */
export function createRideNotifier(notifier: Notifier) {
  let progressText: string | null = null;

  async function updateProgress({ status, instruction }: RideView): Promise<void> {
    const hasCount = KINDS_WITH_COUNT.includes(status.instructionKind);
    const body = hasCount ? formatStopsLeft(status.stopsLeft) : instruction.notificationBody;
    const text = `${instruction.title}\n${body}`;
    if (text === progressText) return;
    progressText = text;
    await callService(() => notifier.sendNotification('progress', instruction.title, body));
  }

  /** The system delivers the watchdog even if the process has died. */
  async function updateWatchdog(view: RideView, wasRiding: boolean, hasHealthyFix: boolean): Promise<void> {
    if (!isRidingBus(view.status)) {
      if (wasRiding) await callService(() => notifier.cancelScheduledNotification());
    } else if (!wasRiding || hasHealthyFix) {
      const { title, detail } = getWatchdogText(view.trip);
      await callService(() => notifier.scheduleNotification('warning', title, detail, WATCHDOG_DELAY_S));
    }
  }

  return { updateProgress, updateWatchdog };
}
