import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { HELP_MESSAGES } from '../../constants/helpMessages';
import type { Fix } from '../../types/geo';
import type { HelpMessageKind } from '../../types/records';
import type { Schedule } from '../../types/transit';
import { MINUTE_MS } from '../../utils/time';
import { formatDistance } from '../Transit/formatTransit';

const NEAREST_STOP_RADIUS_M = 2000;
// Five decimals are about 1 m.
const COORDINATE_DECIMALS = 5;

function describeFixAge(fix: Fix, nowMs: number): string {
  if (nowMs - fix.timeMs < MINUTE_MS) return 'just now';
  return `${formatDistanceStrict(fix.timeMs, nowMs)} ago`;
}

function describeLocation(schedule: Schedule, fix: Fix, nowMs: number): string[] {
  const [nearest] = schedule.getNearbyStops(fix, NEAREST_STOP_RADIUS_M);
  const query = `${fix.lat.toFixed(COORDINATE_DECIMALS)},${fix.lon.toFixed(COORDINATE_DECIMALS)}`;
  const stopLine =
    nearest &&
    `The nearest bus stop is ${nearest.stop.name} (stop ${nearest.stop.code}), ${formatDistance(nearest.distanceM)} away.`;
  // The age comes first, so that a helper does not take an old position for the current one.
  return [
    `My location ${describeFixAge(fix, nowMs)}, within ${formatDistance(fix.accuracyM)}:`,
    `https://maps.google.com/?q=${query}`,
    stopLine ?? 'No bus stop is near that place.',
  ];
}

export function composeHelpText(
  schedule: Schedule,
  kind: HelpMessageKind,
  fix: Fix | null,
  nowMs: number,
): string {
  const locationLines = fix ? describeLocation(schedule, fix, nowMs) : ['My phone cannot find my location.'];
  return [`${HELP_MESSAGES[kind]}.`, ...locationLines].join('\n');
}
