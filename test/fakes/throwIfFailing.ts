export function throwIfFailing(fake: { shouldFail: boolean }, methodName: string): void {
  if (fake.shouldFail) throw new Error(`${methodName} failed because shouldFail is true.`);
}
