import { SERVICE_TIMEOUT_MS } from '../../constants/rideTiming';
import { applyTimeout, runWithFallback } from '../../utils/async';

/** Returns null if `query` fails or outlasts `timeoutMs`. */
export function queryService<Result>(
  query: () => Promise<Result>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<Result | null> {
  return runWithFallback<Result | null>(() => applyTimeout(query(), timeoutMs), null);
}

/** Returns whether `operation` succeeded within `timeoutMs`. */
export function callService(
  operation: () => Promise<void>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<boolean> {
  return runWithFallback(() => applyTimeout(operation(), timeoutMs).then(() => true), false);
}
