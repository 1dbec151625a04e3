import type { InstructionKind } from '../../src/types/ride';
import type { RideController } from '../../src/types/rideControllers';
import type { Clock } from '../../src/types/services';
import { createSerialQueue } from '../../src/utils/async';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { type DevStore, getSwitches, updateSwitches } from '../state/devStore';
import type { RideSimulator } from './createRideSimulator';
import type { RouteFile } from './createRouteFile';
import { getStepDelayMs, getStepMs } from './playbackPace';

const IDLE_DELAY_MS = 200;
// Covers the app's timeouts that follow the last fix.
const OVERRUN_MS = 5 * MINUTE_MS;

export type RidePlayer = ReturnType<typeof createRidePlayer>;

/** Paces the simulator: in real time, sped up, or at once. */
export function createRidePlayer(
  store: DevStore,
  simulator: RideSimulator,
  ride: RideController,
  clock: Clock,
) {
  const enqueueOperation = createSerialQueue();
  const getInstructionKind = () => ride.store.getState().view?.status.instructionKind;
  const getEndMs = ({ fixes }: RouteFile) => fixes.at(-1)?.timeMs ?? 0;
  let shownInstructionKind: InstructionKind | undefined;

  function playStep(routeFile: RouteFile): Promise<boolean> {
    const dueMs = store.getState().rideTiming?.dueMs ?? 0;
    return simulator.advanceRide(routeFile, getStepMs(routeFile, dueMs, clock.getNowMs()));
  }

  /** Resolves with the real time until the next step. */
  async function playTimedStep(): Promise<number> {
    const routeFile = simulator.getRouteFile();
    const { speed } = getSwitches(store);
    if (!routeFile || speed === 'pause') return IDLE_DELAY_MS;
    if (speed === 'realTime' || clock.getNowMs() > getEndMs(routeFile)) {
      await simulator.advanceRide(routeFile, SECOND_MS);
      return SECOND_MS;
    }
    // The rider's buttons and the app's timer also change the instruction, between steps.
    if (getInstructionKind() === shownInstructionKind) await playStep(routeFile);
    const hasNewInstruction = getInstructionKind() !== shownInstructionKind;
    shownInstructionKind = getInstructionKind();
    return getStepDelayMs(routeFile, speed, hasNewInstruction, clock.getNowMs());
  }

  async function playRideUntil(instructionKind: InstructionKind): Promise<void> {
    // Waits for a ride that is still starting.
    await ride.resumeRide();
    let needsFirstStep = ride.getLastFix() === null;
    while (needsFirstStep || getInstructionKind() !== instructionKind) {
      const routeFile = simulator.getRouteFile();
      if (!routeFile) throw new Error('playRideUntil requires a running ride.');
      if (clock.getNowMs() > getEndMs(routeFile) + OVERRUN_MS) {
        throw new Error(`The route file ended at "${getInstructionKind()}" without "${instructionKind}".`);
      }
      // Without a fix, only the app's one-second timer would notice the step.
      if (!(await playStep(routeFile))) await ride.resumeRide();
      needsFirstStep = false;
    }
  }

  return {
    /** Runs for the life of the app. */
    async runPlayback(): Promise<void> {
      for (;;) {
        const delayMs = await enqueueOperation(playTimedStep);
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    },

    playRideUntil(instructionKind: InstructionKind): Promise<void> {
      updateSwitches(store, { speed: 'pause' });
      return enqueueOperation(() => playRideUntil(instructionKind));
    },
  };
}
