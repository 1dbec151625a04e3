import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

export const FIX_INTERVAL_S = { standard: 5, batterySaver: 15 };
export const TICK_INTERVAL_MS = SECOND_MS;

/** Satellite time and the phone's clock differ by seconds. A larger lead means that one of them is wrong. */
export const MAX_FIX_LEAD_MS = 30 * SECOND_MS;

/** Six missed fixes in battery saver, and about the time that a bus takes to pass two stops. */
export const WATCHDOG_DELAY_S = 90;

/** Counted from the ride's last advance, so that a long wait followed by a long ride is not cut short. */
export const ABANDONED_AFTER_MS = 3 * HOUR_MS;

/** The longest that an alert waits for its state to be stored. */
export const WRITE_TIMEOUT_MS = SECOND_MS;
export const SERVICE_TIMEOUT_MS = 3 * SECOND_MS;

/** Time for one instruction to be spoken before a less urgent alert follows it. */
export const ALERT_GAP_MS = 8 * SECOND_MS;

export const DEVICE_CHECK_INTERVAL_MS = 15 * SECOND_MS;
export const LOW_BATTERY_LEVEL = 0.15;

export const DEPARTURE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
/** How far ahead the feed is asked, and how far back a delayed bus's scheduled time can lie. */
export const DEPARTURE_WINDOW_MS = HOUR_MS;
/** A bus this close to its time may be at the stop. */
export const BUS_DUE_MARGIN_MS = MINUTE_MS;
/** How long a bus past its time is still expected. */
export const LATE_BUS_LIMIT_MS = 10 * MINUTE_MS;

export const VEHICLE_POLL_INTERVAL_MS = 10 * SECOND_MS;
/** An older report can describe a stop that the bus has left. */
export const VEHICLE_STATUS_MAX_AGE_MS = 5 * SECOND_MS;

/** The boarded bus is known only if it was due within `match` of boarding, and no other within `clear`. */
export const BOARDED_BUS_WINDOW_MS = { match: 2 * MINUTE_MS, clear: 5 * MINUTE_MS };

/** A rider on foot is still near a fix of this age. */
export const RECENT_FIX_MAX_AGE_MS = MINUTE_MS;

export const READINESS_TIMEOUT_MS = SECOND_MS;
export const LONG_WAIT_MS = HOUR_MS;
