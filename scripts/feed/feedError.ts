/** A fault in the feed or its source, which the maintainer can act on without a stack trace. */
export class FeedError extends Error {}

/** `rowNumber` counts the header as row 1, as a spreadsheet does. */
export function createRowError(fileName: string, rowNumber: number, cause: string): FeedError {
  return new FeedError(`${fileName}, row ${rowNumber}: ${cause}`);
}

/** Joins the messages of an error and its causes, since `fetch` reports the reason in `cause`. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Runs a command, and reports a `FeedError` as one line on stderr with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof FeedError ? `Error: ${error.message}` : error);
    process.exitCode = 1;
  });
}
