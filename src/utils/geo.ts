import CheapRuler from 'cheap-ruler';

type Position = { lat: number; lon: number };

/** Exact to 0.1% within a city; between continents, right in its order of magnitude. */
export function getDistanceM(a: Position, b: Position): number {
  const ruler = new CheapRuler((a.lat + b.lat) / 2, 'meters');
  return ruler.distance([a.lon, a.lat], [b.lon, b.lat]);
}
