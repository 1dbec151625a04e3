import CheapRuler from 'cheap-ruler';

import type { Coordinate } from '../../src/types/geo';

export type Size = { width: number; height: number };
export type ScreenPoint = { x: number; y: number };
export type Camera = { center: Coordinate; metersPerPoint: number };
export type Projection = ReturnType<typeof createProjection>;

// Leaves room for a pin above the northernmost coordinate.
const FIT_PADDING = 52;
const MIN_FIT_METERS_PER_POINT = 1.5;

export function fitCamera(focus: Coordinate[], { width, height }: Size): Camera {
  const lats = focus.map(({ lat }) => lat);
  const lons = focus.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const { kx, ky } = new CheapRuler(center.lat, 'meters');
  // A hidden screen measures 0 by 0.
  const getInnerLength = (length: number) => Math.max(length - 2 * FIT_PADDING, length / 2, 1);
  const metersPerPoint = Math.max(
    ((east - west) * kx) / getInnerLength(width),
    ((north - south) * ky) / getInnerLength(height),
    MIN_FIT_METERS_PER_POINT,
  );
  return { center, metersPerPoint };
}

export function createProjection({ center, metersPerPoint }: Camera, { width, height }: Size) {
  const { kx, ky } = new CheapRuler(center.lat, 'meters');
  return {
    metersPerPoint,
    toScreenPoint: ({ lat, lon }: Coordinate): ScreenPoint => ({
      x: width / 2 + ((lon - center.lon) * kx) / metersPerPoint,
      y: height / 2 - ((lat - center.lat) * ky) / metersPerPoint,
    }),
    toCoordinate: ({ x, y }: ScreenPoint): Coordinate => ({
      lat: center.lat - ((y - height / 2) * metersPerPoint) / ky,
      lon: center.lon + ((x - width / 2) * metersPerPoint) / kx,
    }),
    isVisible: ({ x, y }: ScreenPoint, margin = 0) =>
      x >= -margin && x <= width + margin && y >= -margin && y <= height + margin,
  };
}
