import { STOP_MATCHING } from '../../constants/rideThresholds';
import type { Coordinate } from '../../types/geo';
import type { Vertex } from '../../types/rideEngine';
import { findMinimum } from './findMinimum';
import { findProjections, type Projection } from './polyline';

/** The progress of each stop so far, and the total cost of that choice. */
type Assignment = { distancesM: number[]; lastM: number; cost: number };

function findStopProjections(polyline: Vertex[], stop: Coordinate): Projection[] {
  const projections = findProjections(polyline, stop, STOP_MATCHING.radiusM);
  return projections.length > 0 ? projections : findProjections(polyline, stop, Infinity);
}

/** The side that most stops are on, which depends on the country. */
function findDoorSide(projectionsByStop: Projection[][]): Projection['side'] {
  const nearest = projectionsByStop.map((projections) => findMinimum(projections, ({ offsetM }) => offsetM));
  return nearest.filter(({ side }) => side === 'left').length > nearest.length / 2 ? 'left' : 'right';
}

function extendAssignments(assignments: Assignment[], progressM: number, stopCost: number): Assignment {
  const getCost = ({ cost, lastM }: Assignment) =>
    cost + stopCost + Math.max(0, lastM - progressM) * STOP_MATCHING.reversalCostRatio;
  const best = findMinimum(assignments, getCost);
  const lastM = Math.max(best.lastM, progressM);
  return { distancesM: [...best.distancesM, lastM], lastM, cost: getCost(best) };
}

/**
 * Each stop's progress along the polyline, never decreasing. A loop or spur passes a stop more than once,
 * so this minimizes the total offset over all ordered assignments (Viterbi).
 */
export function matchStops(polyline: Vertex[], stops: Coordinate[]): number[] {
  const projectionsByStop = stops.map((stop) => findStopProjections(polyline, stop));
  const doorSide = findDoorSide(projectionsByStop);
  let assignments: Assignment[] = [{ distancesM: [], lastM: 0, cost: 0 }];
  for (const projections of projectionsByStop) {
    const previous = assignments;
    assignments = projections.map(({ progressM, offsetM, side }) => {
      const sideCost = side === doorSide ? 0 : Math.min(offsetM, STOP_MATCHING.wrongSideCostM);
      return extendAssignments(previous, progressM, offsetM + sideCost);
    });
  }
  return findMinimum(assignments, ({ cost }) => cost).distancesM;
}
