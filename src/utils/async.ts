/** Rejects if `promise` has not settled within `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms.`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs an operation whose failure must not affect the caller, and returns `fallback` if it fails. */
export async function runWithFallback<Result>(
  operation: () => Promise<Result>,
  fallback: Result,
): Promise<Result> {
  try {
    return await operation();
  } catch {
    return fallback;
  }
}

export function runIgnoringErrors(operation: () => Promise<void>): Promise<void> {
  return runWithFallback(operation, undefined);
}

/** Returns a function that runs operations one at a time, in call order. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
