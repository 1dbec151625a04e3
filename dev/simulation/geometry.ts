import CheapRuler from 'cheap-ruler';

import { createPolyline, slicePolyline } from '../../src/controllers/RideEngine/polyline';
import { getItem } from '../../src/controllers/Transit/collections';
import type { Coordinate } from '../../src/types/geo';

type Point = [lon: number, lat: number];

const toPoint = ({ lat, lon }: Coordinate): Point => [lon, lat];
const toCoordinate = ([lon, lat]: Point): Coordinate => ({ lat, lon });
const createRuler = (position?: Coordinate) => new CheapRuler(position?.lat ?? 0, 'meters');

/** `bearing` is in degrees clockwise from north. */
export function getDestination(origin: Coordinate, distanceM: number, bearing: number): Coordinate {
  return toCoordinate(createRuler(origin).destination(toPoint(origin), distanceM, bearing));
}

export function getPositionAlong(line: Coordinate[], distanceM: number): Coordinate {
  return getItem(sliceLine(line, distanceM, distanceM), 0);
}

export function getBearingAlong(line: Coordinate[], distanceM: number): number {
  const behind = toPoint(getPositionAlong(line, distanceM - 20));
  const ahead = toPoint(getPositionAlong(line, distanceM + 20));
  return createRuler(line[0]).bearing(behind, ahead);
}

/** Measures as the ride engine does, so that a simulated bus halts where the engine expects the stop. */
export function sliceLine(line: Coordinate[], startM: number, endM: number): Coordinate[] {
  const polyline = createPolyline(line);
  const clampDistance = (distanceM: number) =>
    Math.max(0, Math.min(distanceM, polyline.at(-1)?.progressM ?? 0));
  return slicePolyline(polyline, clampDistance(startM), clampDistance(endM)).map(({ lat, lon }) => ({
    lat,
    lon,
  }));
}

export function getDistanceToLineM(line: Coordinate[], position: Coordinate): number {
  const ruler = createRuler(position);
  return ruler.distance(ruler.pointOnLine(line.map(toPoint), toPoint(position)).point, toPoint(position));
}
