import type { LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '../types/geo';

// Leaves room for the pins, which rise above their coordinates.
const PADDING_FACTOR = 1.5;
// About 550 m of latitude: a few blocks around a single point.
const MIN_SPAN_DEGREES = 0.005;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

function fitAxis(degrees: number[]) {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return { center: (min + max) / 2, span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES) };
}

export function computeRegion(focus: Coordinate[]): Region | undefined {
  if (focus.length === 0) return undefined;
  const latAxis = fitAxis(focus.map(({ lat }) => lat));
  const lonAxis = fitAxis(focus.map(({ lon }) => lon));
  return {
    latitude: latAxis.center,
    longitude: lonAxis.center,
    latitudeDelta: latAxis.span,
    longitudeDelta: lonAxis.span,
  };
}
