import { FeedError } from './feedError';

export const MEGABYTE = 1_000_000;

export const MAX_ZIP_BYTES = 100 * MEGABYTE;
/** The uncompressed total of the files that the compiler reads. */
export const MAX_TEXT_BYTES = 250 * MEGABYTE;
/** One row of frequencies.txt can stand for thousands of trips, so file sizes do not bound this count. */
export const MAX_FREQUENCY_TRIP_COUNT = 200_000;

export function checkSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FeedError(`${subject} exceeds the size limit of ${maxByteCount / MEGABYTE} MB.`);
  }
}
