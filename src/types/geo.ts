export type Coordinate = { lat: number; lon: number };

/** One GPS reading. `speedMps` is null when the device reports no speed. */
export type Fix = Coordinate & { timeMs: number; accuracyM: number; speedMps: number | null };
