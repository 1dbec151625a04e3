import { createSchedule } from '../../src/controllers/Transit/createSchedule';
import { isSameStop } from '../../src/controllers/Transit/isSameStop';
import type { ScheduleAsset } from '../../src/types/scheduleAsset';
import type { Route, Stop } from '../../src/types/transit';

const describeStop = (stop: Stop) => `${stop.name} (code ${stop.code}, id ${stop.id})`;
const describeRoute = (route: Route) => `${route.shortName} ${route.longName} (id ${route.id})`;

function createSection(title: string, items: string[]): string[] {
  return items.length === 0 ? [] : [`${title}: ${items.length}`, ...items.map((item) => `  ${item}`)];
}

/** Lists the stops and routes of `previousAsset` on which a saved trip no longer matches `asset`. */
export function describeChanges(previousAsset: ScheduleAsset, asset: ScheduleAsset): string[] {
  const previousSchedule = createSchedule(previousAsset);
  const schedule = createSchedule(asset);
  const previousStops = previousAsset.stops.ids.flatMap((id) => previousSchedule.getStop(id) ?? []);

  const removedStops = previousStops.filter(({ id }) => !schedule.getStop(id));
  const changedStops = previousStops.filter((previousStop) => {
    const stop = schedule.getStop(previousStop.id);
    return stop && !isSameStop(previousStop, stop);
  });
  const removedRoutes = previousAsset.routes.filter(({ id }) => !schedule.getRoute(id));
  const renumberedRoutes = previousAsset.routes.filter((previousRoute) => {
    const route = schedule.getRoute(previousRoute.id);
    return route && route.shortName !== previousRoute.shortName;
  });

  const lines = [
    ...createSection('Stops removed since the previous asset', removedStops.map(describeStop)),
    ...createSection('Stops moved, renamed or given another code', changedStops.map(describeStop)),
    ...createSection('Routes removed since the previous asset', removedRoutes.map(describeRoute)),
    ...createSection('Routes given another number', renumberedRoutes.map(describeRoute)),
  ];
  return lines.length > 0
    ? lines
    : ['No stop or route has been removed or changed since the previous asset.'];
}
