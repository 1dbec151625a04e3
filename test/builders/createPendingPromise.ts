/** Replaces a service method to simulate a call that never settles. */
export function createPendingPromise() {
  return new Promise<never>(() => {});
}
