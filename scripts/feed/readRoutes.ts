import type { Route } from '../../src/types/transit';
import { ROUTES } from './gtfsTables';
import { addUniqueRow, type Feed, readTable, RowError } from './readTable';

/** This extended bus type is booked door to door, and has no timetable. */
const DEMAND_RESPONSE_TYPE = 715;

/** Bus and trolleybus, and the extended types for coach, bus and trolleybus. */
function isBusRouteType(routeType: number): boolean {
  if (routeType === DEMAND_RESPONSE_TYPE) return false;
  return [3, 11, 800].includes(routeType) || [2, 7].includes(Math.floor(routeType / 100));
}

/** Reads the routes by `route_id`. A route that is not a bus route maps to null. */
export function readRoutes(feed: Feed): Map<string, Route | null> {
  const routes = new Map<string, Route | null>();
  readTable(feed, ROUTES, (row) => {
    const shortName = row.route_short_name || row.route_long_name;
    if (!shortName) throw new RowError('route_short_name and route_long_name are both blank.');

    const isColorValid = /^[0-9a-f]{6}$/i.test(row.route_color);
    if (row.route_color && !isColorValid) {
      feed.onWarning(
        `Route ${shortName} has the invalid route_color "${row.route_color}" and gets no color.`,
      );
    }
    const color = isColorValid ? `#${row.route_color.toUpperCase()}` : null;
    const route = { id: row.route_id, shortName, longName: row.route_long_name, color };
    addUniqueRow(routes, 'route_id', route.id, isBusRouteType(row.route_type) ? route : null);
  });
  return routes;
}
