import type { Stop } from '../../src/types/transit';
import { createRowError } from './feedError';
import { STOPS } from './gtfsTables';
import { addUniqueRow, type Feed, readTable, RowError } from './readTable';

/** Reads the stops by `stop_id`. A station, an entrance or another location where no bus stops maps to null. */
export function readStops(feed: Feed): Map<string, Stop | null> {
  const stops = new Map<string, Stop | null>();
  const names = new Map<string, string>();
  const unnamedStops: { stop: Stop; parentId: string; platformCode: string; rowNumber: number }[] = [];

  readTable(feed, STOPS, (row, rowNumber) => {
    const { stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon } = row;
    names.set(id, name);
    if (Number(row.location_type) !== 0) return addUniqueRow(stops, 'stop_id', id, null);

    if (lat === null || lon === null) throw new RowError(`stop "${id}" needs both stop_lat and stop_lon.`);
    const stop = { id, code: row.stop_code || id, name, lat, lon };
    addUniqueRow(stops, 'stop_id', id, stop);
    if (!name)
      unnamedStops.push({ stop, parentId: row.parent_station, platformCode: row.platform_code, rowNumber });
  });

  // A parent station can follow its platforms in the file.
  for (const { stop, parentId, platformCode, rowNumber } of unnamedStops) {
    const parentName = names.get(parentId);
    if (!parentName) throw createRowError(STOPS.fileName, rowNumber, `stop "${stop.id}" has no stop_name.`);
    stop.name = `${parentName} ${platformCode}`.trim();
  }
  return stops;
}
