import type { Coordinate } from '../../src/types/geo';
import type { Schedule } from '../../src/types/transit';
import { listPatterns } from '../samples/feedSurvey';
import { isSampleTown } from '../sampleTown/isSampleTown';
import {
  getAvenueName,
  getStreetName,
  GRID_MAX,
  GRID_MIN,
  type GridPoint,
  listIntersections,
  toCoordinate,
} from '../sampleTown/townGrid';

/** The text is centered between `start` and `end`, along their direction. */
export type MapLabel = { text: string; start: Coordinate; end: Coordinate };

export type Basemap = {
  streets: Coordinate[][];
  busStreets: Coordinate[][];
  waters: Coordinate[][];
  parks: Coordinate[][];
  labels: MapLabel[];
};

const PARK_INSET_BLOCKS = 0.13;
const LABEL_SPACING_BLOCKS = 4;

// The south-west corner and the size of each park, in blocks.
const PARKS = [
  [1, 1, 1, 1],
  [-2, -2, 1, 1],
  [4, -2, 1, 1],
  [1, 5, 2, 2],
  [-3, 3, 2, 1],
  [7, -5, 3, 2],
  [-8, 9, 3, 2],
  [7, -9, 2, 2],
  [5, 5, 1, 2],
  [1, -8, 2, 2],
] as const;

// The center and the two radii of the bay and of the lake, in blocks.
const WATERS = [
  [-12.5, -7, 9.8, 10],
  [9.2, 1.5, 2.4, 1.7],
] as const;

function createPark([x, y, width, height]: (typeof PARKS)[number]): Coordinate[] {
  const [west, east] = [x + PARK_INSET_BLOCKS, x + width - PARK_INSET_BLOCKS];
  const [south, north] = [y + PARK_INSET_BLOCKS, y + height - PARK_INSET_BLOCKS];
  return [
    toCoordinate([west, south]),
    toCoordinate([east, south]),
    toCoordinate([east, north]),
    toCoordinate([west, north]),
  ];
}

/** An ellipse with a wavy shore. */
function createWater([x, y, radiusX, radiusY]: (typeof WATERS)[number]): Coordinate[] {
  const pointCount = 160;
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (index / pointCount) * 2 * Math.PI;
    const wave = 0.16 * Math.sin(angle * Math.round(radiusX * 2));
    return toCoordinate([x + (radiusX + wave) * Math.cos(angle), y + (radiusY + wave) * Math.sin(angle)]);
  });
}

/** Whether a label here is in town, and at least a block from water and outside the parks. */
function canShowLabel([x, y]: GridPoint): boolean {
  const isNearWater = WATERS.some(
    ([centerX, centerY, radiusX, radiusY]) =>
      Math.hypot((x - centerX) / (radiusX + 1), (y - centerY) / (radiusY + 1)) < 1,
  );
  const isInPark = PARKS.some(
    ([west, south, width, height]) => x > west && x < west + width && y > south && y < south + height,
  );
  return Math.max(x, y) < GRID_MAX && !isNearWater && !isInPark;
}

function createLabel(text: string, [x, y]: GridPoint, [deltaX, deltaY]: GridPoint): MapLabel[] {
  if (!canShowLabel([x, y])) return [];
  return [
    { text, start: toCoordinate([x - deltaX, y - deltaY]), end: toCoordinate([x + deltaX, y + deltaY]) },
  ];
}

/** Each label lies midway between two labelled roads that cross its own, so no two labels overlap. */
function createLabels(labelledLines: number[]): MapLabel[] {
  const offset = LABEL_SPACING_BLOCKS / 2;
  return labelledLines.flatMap((x) =>
    labelledLines.flatMap((y) => [
      ...createLabel(getStreetName(y), [x + offset, y], [0.1, 0]),
      ...createLabel(getAvenueName(x), [x, y + offset], [0, 0.1]),
    ]),
  );
}

function createTownBasemap(busStreets: Coordinate[][]): Basemap {
  const gridLines = Array.from({ length: GRID_MAX - GRID_MIN + 1 }, (_, index) => GRID_MIN + index);
  const createStreet = (...ends: GridPoint[]) => listIntersections(ends).map(toCoordinate);

  return {
    busStreets,
    streets: gridLines.flatMap((line) => [
      createStreet([line, GRID_MIN], [line, GRID_MAX]),
      createStreet([GRID_MIN, line], [GRID_MAX, line]),
    ]),
    waters: WATERS.map(createWater),
    parks: PARKS.map(createPark),
    labels: createLabels(gridLines.filter((line) => line % LABEL_SPACING_BLOCKS === 0)),
  };
}

/** A real feed has no street data, so its route shapes are the only streets. */
export function createBasemap(schedule: Schedule): Basemap {
  const busStreets = listPatterns(schedule).map((pattern) => schedule.getShape(pattern));
  if (isSampleTown(schedule)) return createTownBasemap(busStreets);
  return { busStreets, streets: [], waters: [], parks: [], labels: [] };
}
