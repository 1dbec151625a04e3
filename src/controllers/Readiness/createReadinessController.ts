import { READINESS_TIMEOUT_MS } from '../../constants/rideTiming';
import type { TripController } from '../../types/dataControllers';
import type { SavedTrip } from '../../types/records';
import type { ReadinessController, ReadinessProblem } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import type { Departure } from '../../types/transit';
import { findCurrentFix, getLocationProblem } from '../Location/locationAccess';
import { hasBusToday, isLongWait } from '../Ride/busWait';
import { queryService } from '../Ride/callService';
import { isBatteryLow } from '../Ride/createDeviceMonitor';
import { getDepartureTimeMs } from '../Transit/formatTransit';
import { getScheduleValidity } from '../Transit/scheduleValidity';
import { doesLegMatchSchedule, getLegDurationMs, getNextLegDeparture } from '../Transit/tripLegs';
import { getServiceDate } from '../Transit/tripRef';
import { findReturnTrip } from '../Trips/findReturnTrip';

export function createReadinessController(services: AppServices, trips: TripController): ReadinessController {
  const { schedule, clock, locationSource, battery } = services;

  function findWaitProblem(
    trip: SavedTrip,
    nextDeparture: Departure | null,
    nowMs: number,
  ): ReadinessProblem | null {
    if (!nextDeparture || !hasBusToday(schedule, trip, nextDeparture, nowMs))
      return { kind: 'noMoreBuses', nextDeparture };
    return isLongWait(nextDeparture, nowMs) ? { kind: 'longWait', nextDeparture } : null;
  }

  /** True unless the saved return trip has no bus left on the service day of `departure`. */
  function hasBusHome(trip: SavedTrip, departure: Departure): boolean {
    const returnTrip = findReturnTrip(trips.store.getState().trips, trip.id);
    if (!returnTrip) return true;
    const arrivalMs = getDepartureTimeMs(departure) + getLegDurationMs(schedule, trip);
    const busHome = getNextLegDeparture(schedule, returnTrip, arrivalMs);
    return (
      busHome !== null &&
      (getServiceDate(busHome.tripRef) <= getServiceDate(departure.tripRef) ||
        !isLongWait(busHome, arrivalMs))
    );
  }

  function listTimeProblems(trip: SavedTrip): ReadinessProblem[] {
    const nowMs = clock.getNowMs();
    if (getScheduleValidity(schedule, nowMs) === 'expired') return [];
    const nextDeparture = getNextLegDeparture(schedule, trip, nowMs);
    const waitProblem = findWaitProblem(trip, nextDeparture, nowMs);
    const problems = waitProblem ? [waitProblem] : [];
    if (nextDeparture && !hasBusHome(trip, nextDeparture)) problems.push({ kind: 'noBusHome' });
    return problems;
  }

  /** Most serious first. What the phone does not report in time is no problem. */
  async function listProblems(trip: SavedTrip): Promise<ReadinessProblem[]> {
    if (!doesLegMatchSchedule(schedule, trip)) return [{ kind: 'tripChanged' }];
    const [access, fix, batteryLevel] = await Promise.all([
      queryService(() => locationSource.getAccess(), READINESS_TIMEOUT_MS),
      findCurrentFix(services, READINESS_TIMEOUT_MS),
      queryService(() => battery.getLevel(), READINESS_TIMEOUT_MS),
    ]);
    const problems: ReadinessProblem[] = [];
    const locationProblem = access && getLocationProblem(access);
    if (locationProblem) problems.push({ kind: locationProblem });
    else if (fix && !schedule.isInServiceArea(fix)) problems.push({ kind: 'outsideCity' });
    problems.push(...listTimeProblems(trip));
    if (isBatteryLow(batteryLevel)) problems.push({ kind: 'lowBattery' });
    return problems;
  }

  return {
    async findProblem(trip, acceptedKinds) {
      return (await listProblems(trip)).find(({ kind }) => !acceptedKinds.includes(kind)) ?? null;
    },
  };
}
