import type { Coordinate } from '../../types/geo';
import type { Vertex } from '../../types/rideEngine';
import { getDistanceM } from '../../utils/geo';

/** The point of a polyline, or of one segment, that is nearest to a position. */
export type Projection = { progressM: number; offsetM: number; side: 'left' | 'right' };

/** The scale of a plane around `lat`. Within 30 km of it, distances are right to about 0.5%. */
function getScale(lat: number) {
  return {
    metersPerLon: getDistanceM({ lat, lon: 0 }, { lat, lon: 1 }),
    metersPerLat: getDistanceM({ lat: lat - 0.5, lon: 0 }, { lat: lat + 0.5, lon: 0 }),
  };
}

/** Measures a shape and drops its repeated points. */
export function createPolyline(shape: Coordinate[]): Vertex[] {
  const { metersPerLon, metersPerLat } = getScale(shape[Math.floor(shape.length / 2)]?.lat ?? 0);
  const polyline: Vertex[] = [];
  let previous: Vertex | undefined;
  for (const { lat, lon } of shape) {
    if (previous?.lat === lat && previous.lon === lon) continue;
    const progressM = previous
      ? previous.progressM +
        Math.hypot((lon - previous.lon) * metersPerLon, (lat - previous.lat) * metersPerLat)
      : 0;
    previous = { lat, lon, progressM };
    polyline.push(previous);
  }
  return polyline;
}

function getVertex(polyline: Vertex[], index: number): Vertex {
  const vertex = polyline[index];
  if (!vertex) throw new RangeError(`Vertex index ${index} is outside a polyline of ${polyline.length}.`);
  return vertex;
}

/** Binary search from `minIndex` for the segment that contains `progressM`, clamped to the polyline. */
function findSegmentIndex(polyline: Vertex[], progressM: number, minIndex = 0): number {
  let low = minIndex;
  let high = polyline.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((polyline[middle]?.progressM ?? Infinity) <= progressM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The segment to search after `index`. One that is `excessM` outside a radius rules out that much of the polyline. */
function findNextSegmentIndex(polyline: Vertex[], index: number, excessM: number): number {
  if (excessM <= 0) return index + 1;
  return findSegmentIndex(polyline, getVertex(polyline, index + 1).progressM + excessM, index + 1);
}

function interpolateVertex(polyline: Vertex[], progressM: number): Vertex {
  const index = findSegmentIndex(polyline, progressM);
  const start = getVertex(polyline, index);
  const end = getVertex(polyline, index + 1);
  const ratio = (progressM - start.progressM) / (end.progressM - start.progressM);
  return {
    lat: start.lat + (end.lat - start.lat) * ratio,
    lon: start.lon + (end.lon - start.lon) * ratio,
    progressM,
  };
}

export function slicePolyline(polyline: Vertex[], startM: number, endM: number): Vertex[] {
  return [
    interpolateVertex(polyline, startM),
    ...polyline.filter(({ progressM }) => progressM > startM && progressM < endM),
    interpolateVertex(polyline, endM),
  ];
}

/**
 * Returns a function that measures a segment against `position`, in a plane centered on it.
 * `alongM` and `acrossM` locate `position` relative to the segment's start and direction.
 */
function createSegmentMeasurer({ lat, lon }: Coordinate) {
  const { metersPerLon, metersPerLat } = getScale(lat);
  return function measureSegment(start: Vertex, end: Vertex) {
    const x = (lon - start.lon) * metersPerLon;
    const y = (lat - start.lat) * metersPerLat;
    const segmentX = (end.lon - start.lon) * metersPerLon;
    const segmentY = (end.lat - start.lat) * metersPerLat;
    const lengthM = Math.hypot(segmentX, segmentY);
    const alongM = (x * segmentX + y * segmentY) / lengthM;
    const acrossM = (x * segmentY - y * segmentX) / lengthM;
    const ratio = Math.min(1, Math.max(0, alongM / lengthM));
    return { alongM, acrossM, ratio, offsetM: Math.hypot(alongM - ratio * lengthM, acrossM) };
  };
}

/** One projection for each time that the polyline passes within `radiusM` of `position`, in order. */
export function findProjections(polyline: Vertex[], position: Coordinate, radiusM: number): Projection[] {
  const measureSegment = createSegmentMeasurer(position);
  const projections: Projection[] = [];
  const lastIndex = polyline.length - 2;
  let wasApproaching = true;
  let index = 0;
  while (index <= lastIndex) {
    const start = getVertex(polyline, index);
    const end = getVertex(polyline, index + 1);
    const { acrossM, ratio, offsetM } = measureSegment(start, end);
    const isLocalMinimum = (ratio > 0 || wasApproaching) && (ratio < 1 || index === lastIndex);
    if (isLocalMinimum && offsetM <= radiusM) {
      const progressM = start.progressM + ratio * (end.progressM - start.progressM);
      projections.push({ progressM, offsetM, side: acrossM < 0 ? 'left' : 'right' });
    }
    wasApproaching = ratio === 1;
    index = findNextSegmentIndex(polyline, index, offsetM - radiusM);
  }
  return projections;
}

/** The first progress at or after `fromM` that is within `radiusM` of `center`, or null. */
export function findEntryProgressM(
  polyline: Vertex[],
  center: Coordinate,
  radiusM: number,
  fromM: number,
): number | null {
  const measureSegment = createSegmentMeasurer(center);
  let index = findSegmentIndex(polyline, fromM);
  while (index < polyline.length - 1) {
    const start = getVertex(polyline, index);
    const end = getVertex(polyline, index + 1);
    const { alongM, acrossM, offsetM } = measureSegment(start, end);
    index = findNextSegmentIndex(polyline, index, offsetM - radiusM);
    if (offsetM > radiusM) continue;
    const halfChordM = Math.sqrt(radiusM ** 2 - acrossM ** 2);
    const entryM = Math.max(fromM, start.progressM, start.progressM + alongM - halfChordM);
    const exitM = Math.min(end.progressM, start.progressM + alongM + halfChordM);
    if (entryM <= exitM) return entryM;
  }
  return null;
}
