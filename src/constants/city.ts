/** Everything about the city that the feed does not hold. */
export const CITY = {
  name: 'Bellingham',
  feedUrl: 'https://github.com/whatcomtrans/publicwtadata/raw/master/GTFS/wta_gtfs_latest.zip',
  credit: 'Bus times come from Whatcom Transportation Authority (WTA).',
  phoneRegion: 'US',
  emergencyNumber: '911',
  distanceUnit: 'feet' as 'feet' | 'meters',
} as const;
