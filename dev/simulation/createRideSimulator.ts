import { shallow } from 'zustand/shallow';

import { FIX_INTERVAL_S } from '../../src/constants/rideTiming';
import type { Fix } from '../../src/types/geo';
import type { RideView } from '../../src/types/rideControllers';
import type { Schedule, VehicleStatus } from '../../src/types/transit';
import type { DevClock } from '../services/createDevClock';
import type { FakeLocationSource } from '../services/createFakeLocationSource';
import type { DevStore, RideTiming } from '../state/devStore';
import { createRouteFile, type RouteFile } from './createRouteFile';
import { getRidePath, type RidePath } from './getRidePath';
import { adjustRideTiming, createRideTiming } from './rideTiming';

export type RideSimulator = ReturnType<typeof createRideSimulator>;

/** The latest fix after `startMs` and up to `endMs`. Outside the file, the rider stands at its nearer end. */
function findFix({ fixes }: RouteFile, startMs: number, endMs: number): Fix | undefined {
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (first && endMs < first.timeMs) return { ...first, timeMs: endMs, speedMps: 0 };
  if (last && startMs >= last.timeMs) return { ...last, timeMs: endMs, speedMps: 0 };
  return fixes.filter(({ timeMs }) => timeMs > startMs && timeMs <= endMs).at(-1);
}

/** Generates the route file for the running ride, and replays it as its caller advances the clock. */
export function createRideSimulator(
  store: DevStore,
  schedule: Schedule,
  clock: DevClock,
  locationSource: FakeLocationSource,
) {
  let path: RidePath | null = null;
  let cache: { inputs: unknown[]; routeFile: RouteFile } | null = null;

  /** Null outside a ride. */
  function getRouteFile(): RouteFile | null {
    const { rideTiming, switches, trackingIntervalS } = store.getState();
    if (!path || !rideTiming) return null;
    const intervalS = trackingIntervalS ?? FIX_INTERVAL_S.standard;
    const inputs = [path, switches.scenario, rideTiming, intervalS];
    if (!cache || !shallow(cache.inputs, inputs)) {
      cache = { inputs, routeFile: createRouteFile(path, switches.scenario, rideTiming, intervalS) };
    }
    return cache.routeFile;
  }

  /** The clock stops and starts with `rideTiming`, so it is anchored again first. */
  function setRideTiming(rideTiming: RideTiming | null): void {
    clock.setTime(clock.getNowMs());
    store.setState({ rideTiming });
  }

  return {
    getRouteFile,

    /** Starts, adjusts or ends the simulation to match the app's ride. */
    followRide(view: RideView | null): void {
      const { rideTiming } = store.getState();
      path = view && (path ?? getRidePath(schedule, view.trip));
      if (!view || !path) {
        locationSource.clearRideFix();
        if (rideTiming) setRideTiming(null);
        return;
      }
      const nowMs = clock.getNowMs();
      const timing = rideTiming ?? createRideTiming(nowMs);
      const adjustedTiming = adjustRideTiming(timing, view, getRouteFile()?.wait.endMs ?? Infinity, nowMs);
      if (!shallow(rideTiming, adjustedTiming)) setRideTiming(adjustedTiming);
    },

    /** Resolves with whether the route file has a fix in the step. */
    async advanceRide(routeFile: RouteFile, stepMs: number): Promise<boolean> {
      const startMs = clock.getNowMs();
      clock.setTime(startMs + stepMs);
      const fix = findFix(routeFile, startMs, startMs + stepMs);
      if (fix) await locationSource.emitFix(fix);
      return fix !== undefined;
    },

    getVehicleStatus(): VehicleStatus | null {
      const routeFile = getRouteFile();
      const nowMs = clock.getNowMs();
      const dwell = routeFile?.dwells.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
      return routeFile && { stoppedAtStopId: dwell?.stopId ?? null };
    },
  };
}
