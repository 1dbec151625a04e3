import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '../../src/types/geo';

/** Blocks east and north of Downtown Station. */
export type GridPoint = readonly [x: number, y: number];

export const BLOCK_LENGTH_M = 180;
export const GRID_MIN = -10;
export const GRID_MAX = 12;

const ORIGIN = { lat: 48.75, lon: -122.48 };
const ruler = new CheapRuler(ORIGIN.lat, 'meters');

// One name for each grid line from `GRID_MIN` to `GRID_MAX`.
const AVENUE_NAMES = (
  'Runway,Hangar,Dune,Gull,Tide,Anchor,Orchard,Cannery,Ferry,Railroad,Main,Oak,Cedar,' +
  'Maple,Pine,Birch,Mill,Alder,Willow,Spruce,Laurel,Aspen,Summit'
).split(',');
const STREET_NAMES = (
  'Quarry,Fern,Marina,Clover,College,Heron,Garden,Foundry,Bridge,Union,Holly,Chestnut,Peña,' +
  'Church,Lake,School,Meadow,Poplar,Sunset,Hill,Ridge,Prairie,Valley'
).split(',');

/** Avenues run north and south. */
export function getAvenueName(x: number): string {
  return `${AVENUE_NAMES[x - GRID_MIN]} Ave`;
}

/** Streets run east and west. */
export function getStreetName(y: number): string {
  return `${STREET_NAMES[y - GRID_MIN]} St`;
}

/** The sine terms bend the grid, so that the streets are not all straight. */
export function toCoordinate([x, y]: GridPoint): Coordinate {
  const eastM = (x + 0.45 * Math.sin(y / 3.2)) * BLOCK_LENGTH_M;
  const northM = (y + 0.35 * Math.sin(x / 3.8)) * BLOCK_LENGTH_M;
  const [lon, lat] = ruler.offset([ORIGIN.lon, ORIGIN.lat], eastM, northM);
  return { lat, lon };
}

/** Lists every intersection on the straight runs between `corners`. */
export function listIntersections(corners: readonly GridPoint[]): GridPoint[] {
  return corners.flatMap((corner, index): GridPoint[] => {
    const previous = corners[index - 1];
    if (!previous) return [corner];
    const deltaX = corner[0] - previous[0];
    const deltaY = corner[1] - previous[1];
    return Array.from({ length: Math.abs(deltaX) + Math.abs(deltaY) }, (_, blockIndex) => [
      previous[0] + Math.sign(deltaX) * (blockIndex + 1),
      previous[1] + Math.sign(deltaY) * (blockIndex + 1),
    ]);
  });
}
