import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '../types/geo';

/** Exact to 0.1% within a city; between continents, right in its order of magnitude. */
export function getDistanceM(a: Coordinate, b: Coordinate): number {
  const ruler = new CheapRuler((a.lat + b.lat) / 2, 'meters');
  return ruler.distance([a.lon, a.lat], [b.lon, b.lat]);
}
