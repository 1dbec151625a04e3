import CheapRuler from 'cheap-ruler';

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
  return toCoordinate(createRuler(line[0]).along(line.map(toPoint), distanceM));
}

export function getBearingAlong(line: Coordinate[], distanceM: number): number {
  const behind = toPoint(getPositionAlong(line, distanceM - 20));
  const ahead = toPoint(getPositionAlong(line, distanceM + 20));
  return createRuler(line[0]).bearing(behind, ahead);
}

export function sliceLine(line: Coordinate[], startM: number, endM: number): Coordinate[] {
  return createRuler(line[0]).lineSliceAlong(startM, endM, line.map(toPoint)).map(toCoordinate);
}

export function getDistanceToLineM(line: Coordinate[], position: Coordinate): number {
  const ruler = createRuler(position);
  return ruler.distance(ruler.pointOnLine(line.map(toPoint), toPoint(position)).point, toPoint(position));
}
