// Reads one ride per line of standard input, and writes that ride's alerts as one line of JSON.
import { createInterface } from 'node:readline';

import { replayRide } from './replayRide';

async function replayRides(): Promise<void> {
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      lineNumber++;
      // trim() also removes a byte order mark.
      const json = line.trim();
      if (json) console.log(JSON.stringify({ alerts: replayRide(json) }));
    }
  } catch (error) {
    console.error(`Invalid ride on line ${lineNumber}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
    process.stdin.destroy();
  }
}

void replayRides();
