import { createRidePlan } from '../../../src/controllers/RideEngine/createRidePlan';
import { createRideState } from '../../../src/controllers/RideEngine/createRideState';
import { getRideStatus } from '../../../src/controllers/RideEngine/getRideStatus';
import { reduceRide } from '../../../src/controllers/RideEngine/reduceRide';

/** The coordinate `x` meters east and `y` meters north of a point on the equator. */
export function createCoordinate(x, y = 0) {
  return { lat: y / 110_574.3, lon: 10 + x / 111_319.5 };
}

/** Points are `[x, y]` in meters. A stop's id is its position, unless a third element gives one. */
export function createLegShape(points, stopPoints, boardIndex = 0, alightIndex = stopPoints.length - 1) {
  const stops = stopPoints.map(([x, y = 0, id = `${x},${y}`]) => ({
    ...createCoordinate(x, y),
    id,
    code: id,
    name: id,
  }));
  return { shape: points.map(([x, y]) => createCoordinate(x, y)), stops, boardIndex, alightIndex };
}

/** A street from x = -1000 to 4000, with stops at `stopXs`. */
export function createStraightLeg(stopXs, alightIndex = stopXs.length - 1) {
  return createLegShape(
    [[-1000], [4000]],
    stopXs.map((x) => [x]),
    0,
    alightIndex,
  );
}

/** Board at 0 and get off at 2000. The stop before is at 1500, and two more follow. */
export const STRAIGHT_LEG = createStraightLeg([0, 500, 1000, 1500, 2000, 2500, 3000], 4);

export function createPlan(options = {}) {
  return createRidePlan({
    patterns: [STRAIGHT_LEG],
    checkpoints: [],
    warnStops: 1,
    intervalS: 5,
    ...options,
  });
}

/** Moves a rider, and feeds each fix to the engine. Every alert is recorded with the rider's position. */
export class TestRide {
  timeMs = 0;
  alerts = [];
  inputs = [];
  /** Merged into every fix. */
  fixOverrides = {};
  hasSignal = true;

  constructor({ start = [0, 0], fixIntervalS = undefined, ...planOptions } = {}) {
    this.plan = createPlan(planOptions);
    this.state = createRideState(this.plan, 0);
    this.fixIntervalS = fixIntervalS ?? this.plan.intervalS;
    [this.x, this.y = 0] = start;
  }

  get status() {
    return getRideStatus(this.plan, this.state, this.timeMs);
  }

  get alertKinds() {
    return this.alerts.map(({ kind }) => kind);
  }

  findAlerts(kind) {
    return this.alerts.filter((alert) => alert.kind === kind);
  }

  sendInput(input) {
    const { state, alerts } = reduceRide(this.plan, this.state, input);
    this.state = state;
    this.inputs.push(input);
    this.alerts.push(...alerts.map((alert) => ({ ...alert, x: this.x, y: this.y })));
    return this;
  }

  sendFix(overrides) {
    this.timeMs += this.fixIntervalS * 1000;
    if (!this.hasSignal) return this;
    const fix = { ...createCoordinate(this.x, this.y), timeMs: this.timeMs, accuracyM: 5, speedMps: 0 };
    return this.sendInput({ type: 'fix', fix: { ...fix, ...overrides, ...this.fixOverrides } });
  }

  sendTick(elapsedS) {
    this.timeMs += elapsedS * 1000;
    return this.sendInput({ type: 'tick', timeMs: this.timeMs });
  }

  performAction(action) {
    return this.sendInput({ type: 'action', timeMs: this.timeMs, action });
  }

  reportVehicleStop(stoppedAtStopId) {
    return this.sendInput({ type: 'vehicleStatus', timeMs: this.timeMs, stoppedAtStopId });
  }

  standFor(durationS, overrides = {}) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += this.fixIntervalS) this.sendFix(overrides);
    return this;
  }

  driveTo(x, y = 0, speedMps = 10) {
    while (this.x !== x || this.y !== y) {
      const ratio = (speedMps * this.fixIntervalS) / Math.hypot(x - this.x, y - this.y);
      this.x = ratio > 0.999 ? x : this.x + (x - this.x) * ratio;
      this.y = ratio > 0.999 ? y : this.y + (y - this.y) * ratio;
      this.sendFix({ speedMps });
    }
    return this;
  }

  walkTo(x, y = 0) {
    return this.driveTo(x, y, 1.3);
  }

  /** Runs `moveRider` with no fixes delivered. */
  runWithoutSignal(moveRider) {
    this.hasSignal = false;
    moveRider(this);
    this.hasSignal = true;
    return this;
  }
}

export function createWaitingRide(options = {}) {
  return new TestRide(options).standFor(30);
}

export function createArrivedRide(options = {}) {
  return createWaitingRide(options).driveTo(2000).standFor(10);
}

export function createMissedRide() {
  return createWaitingRide().driveTo(2200);
}
