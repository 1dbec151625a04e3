/** A Monday at 10:00 in the sample town. */
export const START_TIME = '2026-10-05T10:00:00-07:00';
export const START_MS = Date.parse(START_TIME);
