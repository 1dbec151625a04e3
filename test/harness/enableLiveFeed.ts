import type { createServices } from './sampleTown';

/** Makes the feed report every bus as live and `delayMs` late. */
export function enableLiveFeed({ transitFeed }: ReturnType<typeof createServices>, delayMs = 0) {
  const { getDepartures } = transitFeed;
  return jest.spyOn(transitFeed, 'getDepartures').mockImplementation(async (stopId, minutes) =>
    (await getDepartures(stopId, minutes)).map((departure) => ({
      ...departure,
      predictedAt: new Date(Date.parse(departure.scheduledAt) + delayMs).toISOString(),
      isLive: true,
    })),
  );
}
