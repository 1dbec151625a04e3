import type { Coordinate } from '../../src/types/geo';
import { BLOCK_LENGTH_M, getAvenueName, getStreetName, type GridPoint, toCoordinate } from './townGrid';
import { LANDMARK_STOP_NAMES } from './townRoutes';

/** `key` is equal for every route that uses the stop. */
export type TownStop = Coordinate & { key: string; name: string };

type PathStop = { stop: TownStop; distanceM: number };

const CORNER_OFFSET_BLOCKS = 0.2;
const CURB_OFFSET_BLOCKS = 0.05;
const MIN_STOP_SPACING_M = 200;

function createTerminus(point: GridPoint): TownStop {
  const key = point.join();
  const name = LANDMARK_STOP_NAMES[key];
  if (!name) throw new Error(`LANDMARK_STOP_NAMES has no entry for the terminus at ${key}.`);
  return { key, name, ...toCoordinate(point) };
}

/** Every second block has a pair of facing stops near its south or west end, each on its right-hand curb. */
function findBlockStop(from: GridPoint, to: GridPoint, blockIndex: number): PathStop[] {
  const x = Math.min(from[0], to[0]);
  const y = Math.min(from[1], to[1]);
  if ((x + y) % 2 !== 0) return [];

  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const fraction = deltaX + deltaY > 0 ? CORNER_OFFSET_BLOCKS : 1 - CORNER_OFFSET_BLOCKS;
  const roadNames = [getAvenueName(x), getStreetName(y)];
  if (deltaY === 0) roadNames.reverse();

  const stop = {
    key: [x, y, deltaX, deltaY].join(),
    name: LANDMARK_STOP_NAMES[[x, y].join()] ?? roadNames.join(' at '),
    ...toCoordinate([
      from[0] + deltaX * fraction + deltaY * CURB_OFFSET_BLOCKS,
      from[1] + deltaY * fraction - deltaX * CURB_OFFSET_BLOCKS,
    ]),
  };
  return [{ stop, distanceM: (blockIndex + fraction) * BLOCK_LENGTH_M }];
}

/** Lists the stops along consecutive intersections, with a terminus at each end. */
export function listPathStops(intersections: GridPoint[]): PathStop[] {
  const lastIndex = intersections.length - 1;
  const lengthM = lastIndex * BLOCK_LENGTH_M;
  const pathStops: PathStop[] = [];

  intersections.forEach((point, index) => {
    if (index === 0 || index === lastIndex) {
      pathStops.push({ stop: createTerminus(point), distanceM: index * BLOCK_LENGTH_M });
    }
    const nextPoint = intersections[index + 1];
    for (const candidate of nextPoint ? findBlockStop(point, nextPoint, index) : []) {
      const gapBeforeM = candidate.distanceM - (pathStops.at(-1)?.distanceM ?? 0);
      const gapAfterM = lengthM - candidate.distanceM;
      if (Math.min(gapBeforeM, gapAfterM) >= MIN_STOP_SPACING_M) pathStops.push(candidate);
    }
  });
  return pathStops;
}
