import type { Coordinate, Fix } from '../../src/types/geo';
import { getDistanceM } from '../../src/utils/geo';
import { SECOND_MS } from '../../src/utils/time';

const ACCURACY_M = 8;

export type Track = ReturnType<typeof createTrack>;

/** Records movements in order, as the fixes that a phone would report every `intervalS`. */
export function createTrack(origin: Coordinate, startMs: number, intervalS: number) {
  const fixes: Fix[] = [];
  let position = origin;
  let timeMs = startMs;

  function moveTo(target: Coordinate, durationMs: number, speedMps: number): void {
    const getNextFixMs = () => startMs + fixes.length * intervalS * SECOND_MS;
    while (getNextFixMs() < timeMs + durationMs) {
      const fraction = (getNextFixMs() - timeMs) / durationMs;
      fixes.push({
        lat: position.lat + (target.lat - position.lat) * fraction,
        lon: position.lon + (target.lon - position.lon) * fraction,
        timeMs: getNextFixMs(),
        accuracyM: ACCURACY_M,
        speedMps,
      });
    }
    position = target;
    timeMs += durationMs;
  }

  return {
    getFixes: () => fixes,
    getPosition: () => position,
    getTimeMs: () => timeMs,
    followLine(line: Coordinate[], speedMps: number): void {
      for (const target of line)
        moveTo(target, (getDistanceM(position, target) / speedMps) * SECOND_MS, speedMps);
    },
    standStill: (durationMs: number) => moveTo(position, Math.max(0, durationMs), 0),
  };
}
