import type { Coordinate } from '../../types/geo';
import type { RidePlanInput } from '../../types/ride';
import type { PlanPattern, Vertex } from '../../types/rideEngine';
import { matchStops } from './matchStops';
import { createPolyline, findEntryProgressM, slicePolyline } from './polyline';

type LegShape = RidePlanInput['patterns'][number];
type Checkpoints = RidePlanInput['checkpoints'];

function createShapePolyline({ shape }: LegShape): Vertex[] {
  const polyline = createPolyline(shape);
  if (polyline.length < 2) {
    throw new RangeError(`shape needs at least 2 distinct points, received ${polyline.length}.`);
  }
  return polyline;
}

/** Each checkpoint is searched from where the one before it fires, so they fire in order. */
function matchCheckpoints(legPolyline: Vertex[], checkpoints: Checkpoints): PlanPattern['checkpoints'] {
  let fromM = 0;
  return checkpoints.map((checkpoint) => {
    const progressM = findEntryProgressM(legPolyline, checkpoint, checkpoint.radiusM, fromM);
    fromM = progressM ?? fromM;
    return { id: checkpoint.id, radiusM: checkpoint.radiusM, progressM };
  });
}

export function createPlanPattern(legShape: LegShape, checkpoints: Checkpoints): PlanPattern {
  const { stops, boardIndex, alightIndex } = legShape;
  const polyline = createShapePolyline(legShape);
  const distancesM = matchStops(polyline, stops);
  const planStops = stops.map((stop, index) => ({ stop, progressM: distancesM[index] ?? 0 }));
  const boardStop = planStops[boardIndex];
  const alightStop = planStops[alightIndex];
  if (!boardStop || !alightStop || boardIndex >= alightIndex) {
    throw new RangeError(
      `Expected 0 <= boardIndex < alightIndex < ${stops.length}, received ${boardIndex} and ${alightIndex}.`,
    );
  }
  return {
    polyline,
    boardStop,
    alightStop,
    intermediateStops: planStops.slice(boardIndex + 1, alightIndex),
    laterStops: planStops.slice(alightIndex + 1),
    checkpoints: matchCheckpoints(
      slicePolyline(polyline, boardStop.progressM, alightStop.progressM),
      checkpoints,
    ),
  };
}

/** The shape from the boarding stop to the alighting stop. */
export function getLegLine(legShape: LegShape): Coordinate[] {
  const { polyline, boardStop, alightStop } = createPlanPattern(legShape, []);
  const legPolyline = slicePolyline(polyline, boardStop.progressM, alightStop.progressM);
  return legPolyline.map(({ lat, lon }) => ({ lat, lon }));
}

/** Each stop's distance along the whole shape. */
export function getStopDistancesM(legShape: LegShape): number[] {
  return matchStops(createShapePolyline(legShape), legShape.stops);
}

/** Where `legLine` first enters the checkpoint's radius at or after `fromM`, or null if it never does. */
export function findCheckpointProgressM(
  legLine: Coordinate[],
  checkpoint: Coordinate & { radiusM: number },
  fromM = 0,
): number | null {
  return findEntryProgressM(createPolyline(legLine), checkpoint, checkpoint.radiusM, fromM);
}

/** The checkpoints that a ride would skip in this order. */
export function findSkippedCheckpointIds(legLine: Coordinate[], checkpoints: Checkpoints): string[] {
  return matchCheckpoints(createPolyline(legLine), checkpoints)
    .filter(({ progressM }) => progressM === null)
    .map(({ id }) => id);
}
