import polyline from '@mapbox/polyline';

import type { Coordinate } from '../../types/geo';

/** Six decimal places resolve 0.1 m. */
const SHAPE_PRECISION = 6;

export function encodeShape(points: Coordinate[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    SHAPE_PRECISION,
  );
}

export function decodeShape(encodedShape: string): Coordinate[] {
  return polyline.decode(encodedShape, SHAPE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
