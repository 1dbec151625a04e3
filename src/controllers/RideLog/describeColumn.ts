const COLUMN_TEXTS: Record<string, string> = {
  study_code: 'A random code, in place of a name',
  ride_number: 'The ride’s number',
  study_day: 'The day of the study, not the date',
  seconds_since_start: 'Seconds since the ride began',
  event_type: 'The kind of step, alert or call for help',
  event_detail: 'Which one it was',
  outcome: 'How the ride ended',
  warn_stops: 'How many stops early the warning came',
  app_version: 'The version of NextBell',
};

/** An export column in plain words. */
export function describeColumn(column: string): string {
  return COLUMN_TEXTS[column] ?? column;
}
