import type { RideLogExport } from '../../types/dataControllers';
import type { RideLog } from '../../types/records';
import { SECOND_MS } from '../../utils/time';

/** The allow-list. A new column needs a change to the consent notice. */
export const EXPORT_COLUMNS = [
  'study_code',
  'ride_number',
  'study_day',
  'seconds_since_start',
  'event_type',
  'event_detail',
  'outcome',
  'warn_stops',
  'app_version',
];

type RideLabels = { studyCode: string; rideNumber: number; studyDay: number };

/** One row per event. A ride without events has one row whose event cells are empty. */
export function createExportRows(
  { startedAt, events, outcome, warnStops, appVersion }: RideLog,
  { studyCode, rideNumber, studyDay }: RideLabels,
): RideLogExport['rows'] {
  const eventCells = events.map(({ at, type, detail }) => [
    Math.max(0, Math.round((Date.parse(at) - Date.parse(startedAt)) / SECOND_MS)),
    type,
    detail,
  ]);
  return (eventCells.length > 0 ? eventCells : [['', '', '']]).map((cells) => [
    studyCode,
    rideNumber,
    studyDay,
    ...cells,
    outcome,
    warnStops,
    appVersion,
  ]);
}
