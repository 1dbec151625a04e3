/** @jest-environment node */
import { spawnSync } from 'node:child_process';

import { replayRide } from '../../../scripts/replay/replayRide';
import { createWaitingRide, STRAIGHT_LEG } from '../../controllers/RideEngine/rideFixtures';

function createLine(overrides = {}) {
  return JSON.stringify({
    ...STRAIGHT_LEG,
    shape: STRAIGHT_LEG.shape.map(({ lat, lon }) => [lat, lon]),
    warnStops: 1,
    intervalS: 5,
    initialState: 'waiting',
    fixes: createWaitingRide()
      .driveTo(1600)
      .inputs.map(({ fix }) => fix),
    ...overrides,
  });
}

function runReplay(input) {
  return spawnSync('npm', ['run', '-s', 'replay'], { input, encoding: 'utf8' });
}

it("replayRide returns the engine's alerts", () => {
  expect(replayRide(createLine())).toContainEqual({ kind: 'ringBell', timeMs: 185_000 });
});

it('replayRide starts aboard with initialState onBoard', () => {
  expect(replayRide(createLine({ initialState: 'onBoard', fixes: [] }))).toEqual([
    { kind: 'boarded', timeMs: 0 },
  ]);
});

it('replayRide names an invalid field', () => {
  expect(() => replayRide(createLine({ warnStops: 4 }))).toThrow('warnStops');
});

it('the command writes one line per ride, whatever the line endings', () => {
  const { stdout } = runReplay(`\uFEFF${createLine()}\r\n\r\n${createLine()}`);
  expect(stdout).toBe(`${JSON.stringify({ alerts: replayRide(createLine()) })}\n`.repeat(2));
});

it('the command fails with the number of a bad line', () => {
  expect(runReplay(`${createLine()}\nnot json\n`)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Invalid ride on line 2'),
  });
});
