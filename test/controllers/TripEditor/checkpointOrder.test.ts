import {
  findCheckpointProblems,
  sortCheckpoints,
  upsertCheckpoint,
} from '../../../src/controllers/TripEditor/checkpointOrder';
import { buildCheckpointDraft } from '../../builders/records';

const getPosition = (northKm: number) => ({ lat: 48 + northKm / 111.2, lon: -122 });
const buildCheckpoint = (id: string, northKm: number) =>
  buildCheckpointDraft({ id, ...getPosition(northKm) });
const getIds = (checkpoints) => checkpoints.map(({ id }) => id);

const STRAIGHT_LINE = [getPosition(0), getPosition(4)];
const OUT_AND_BACK_LINE = [getPosition(0), getPosition(4), getPosition(0)];

const first = buildCheckpoint('first', 1);
const second = buildCheckpoint('second', 2);
const third = buildCheckpoint('third', 3);
const distant = buildCheckpoint('distant', 9);

describe('upsertCheckpoint', () => {
  it('inserts a new checkpoint in route order', () => {
    expect(getIds(upsertCheckpoint(STRAIGHT_LINE, [first, third], second))).toEqual([
      'first',
      'second',
      'third',
    ]);
  });

  it('reorders an edited checkpoint that has moved past another', () => {
    const moved = buildCheckpoint('first', 3);

    expect(getIds(upsertCheckpoint(STRAIGHT_LINE, [first, second], moved))).toEqual(['second', 'first']);
  });

  it('keeps an edited checkpoint on the second pass of a loop', () => {
    const edited = { ...first, description: 'Bakery' };

    expect(upsertCheckpoint(OUT_AND_BACK_LINE, [second, first], edited)).toEqual([second, edited]);
  });

  it('inserts before a checkpoint of the second pass', () => {
    const checkpoints = upsertCheckpoint(OUT_AND_BACK_LINE, [second, first], third);

    expect(getIds(checkpoints)).toEqual(['second', 'third', 'first']);
  });
});

describe('findCheckpointProblems', () => {
  it('tells a checkpoint that is out of order from one that is off the route', () => {
    const problems = findCheckpointProblems(STRAIGHT_LINE, [second, first, distant]);

    expect(Object.fromEntries(problems)).toEqual({ first: 'outOfOrder', distant: 'offRoute' });
  });
});

describe('sortCheckpoints', () => {
  it('puts a checkpoint that is off the route last', () => {
    expect(sortCheckpoints(STRAIGHT_LINE, [distant, second, first])).toEqual([first, second, distant]);
  });
});
