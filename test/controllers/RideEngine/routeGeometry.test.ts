import {
  findCheckpointProgressM,
  findSkippedCheckpointIds,
  getLegLine,
  getStopDistancesM,
} from '../../../src/controllers/RideEngine/routeGeometry';
import { getDistanceM } from '../../../src/utils/geo';
import { createCoordinate, createLegShape, createPlan, STRAIGHT_LEG } from './rideFixtures';

const createCheckpoint = (x, y) => ({ id: `${x}`, ...createCoordinate(x, y), radiusM: 50 });

describe('getStopDistancesM', () => {
  it.each([
    [
      'a loop that ends where it starts',
      [[0], [300], [300, 400], [0]],
      [[0], [300, 200], [0]],
      [0, 500, 1200],
    ],
    ['a stop visited twice', [[0], [1000], [0]], [[400], [1000], [400]], [400, 1000, 1600]],
    [
      'a stop nearer to the wrong pass',
      [[0], [1000], [1000, 20], [0, 20]],
      [[400, 15], [900], [100, 20]],
      [400, 900, 1920],
    ],
    [
      'a spur stop on the right of the way out',
      [[0], [1000], [0]],
      [
        [0, -8],
        [600, -8],
        [100, 8],
      ],
      [0, 600, 1900],
    ],
    [
      'a spur stop on the right of the way back',
      [[0], [1000], [0]],
      [
        [0, -8],
        [50, -8],
        [200, -8],
        [600, 8],
        [100, 8],
      ],
      [0, 50, 200, 1400, 1900],
    ],
    ['a stop far from the shape', [[0], [1000]], [[0], [500, 400], [1000]], [0, 500, 1000]],
    ['swapped stops', [[0], [1000]], [[0], [510], [500], [1000]], [0, 510, 510, 1000]],
    ['repeated shape points', [[0], [0], [500], [500], [1000]], [[0], [700]], [0, 700]],
  ])('matches %s', (_, points, stopPoints, expectedM) => {
    expect(getStopDistancesM(createLegShape(points, stopPoints)).map(Math.round)).toEqual(expectedM);
  });
});

it('getLegLine runs from the boarding stop to the alighting stop', () => {
  const line = getLegLine(
    createLegShape([[0], [500], [500, 500]], [[0], [200], [500, 100], [500, 500]], 1, 2),
  );
  const expectedLine = [createCoordinate(200), createCoordinate(500), createCoordinate(500, 100)];
  expect(line.map((point, index) => Math.round(getDistanceM(point, expectedLine[index])))).toEqual([0, 0, 0]);
});

describe('findCheckpointProgressM', () => {
  const legLine = [createCoordinate(0), createCoordinate(1000), createCoordinate(0)];

  it.each([
    ['where the line enters the radius', 0, 460],
    ['fromM when that is inside the radius', 500, 500],
    ['the next pass after fromM', 600, 1460],
  ])('returns %s', (_, fromM, expectedM) => {
    expect(findCheckpointProgressM(legLine, createCheckpoint(500, 30), fromM)).toBeCloseTo(expectedM, 1);
  });

  it('returns null when the line never enters the radius', () => {
    expect(findCheckpointProgressM(legLine, createCheckpoint(500, 51))).toBeNull();
  });
});

it('findSkippedCheckpointIds lists those out of order or off the leg', () => {
  const checkpoints = [900, 400, 2500, 1200].map((x) => createCheckpoint(x, 0));
  expect(findSkippedCheckpointIds(getLegLine(STRAIGHT_LEG), checkpoints)).toEqual(['400', '2500']);
});

it.each([
  [[], 'patterns must not be empty'],
  [[{ ...STRAIGHT_LEG, shape: [] }], 'at least 2 distinct points'],
  [[{ ...STRAIGHT_LEG, alightIndex: 0 }], 'boardIndex < alightIndex'],
  [[{ ...STRAIGHT_LEG, alightIndex: 99 }], 'received 0 and 99'],
])('createRidePlan rejects invalid patterns (%#)', (patterns, expectedMessage) => {
  expect(() => createPlan({ patterns })).toThrow(expectedMessage);
});

it('getDistanceM is within 20% between continents', () => {
  const seattleToLondonM = 7_700_000;
  const distanceM = getDistanceM({ lat: 47.61, lon: -122.33 }, { lat: 51.51, lon: -0.13 });
  expect(Math.abs(distanceM / seattleToLondonM - 1)).toBeLessThan(0.2);
});
