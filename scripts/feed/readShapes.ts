import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';

import { getItem, getOrCreate } from '../../src/controllers/Transit/collections';
import { encodeShape } from '../../src/controllers/Transit/shapeEncoding';
import type { Coordinate } from '../../src/types/geo';
import { createRowError, FeedError } from './feedError';
import { SHAPES } from './gtfsTables';
import { type Feed, readTable } from './readTable';

/** Leaves room for the encoding's rounding within a total error of 1 m. */
const TOLERANCE_M = 0.9;

export const SHAPES_REQUIRED_REASON = 'Ride guidance follows the shape of each bus trip.';

type ShapePoint = Coordinate & { sequence: number; rowNumber: number };

function simplifyShape(points: Coordinate[]): Coordinate[] {
  const origin = getItem(points, 0);
  const ruler = new CheapRuler(origin.lat, 'meters');
  const metersPerLon = ruler.distance([0, origin.lat], [1, origin.lat]);
  const metersPerLat = ruler.distance([0, origin.lat], [0, origin.lat + 1]);
  const projectedPoints = points.map(({ lat, lon }) => ({ x: lon * metersPerLon, y: lat * metersPerLat }));
  return simplify(projectedPoints, TOLERANCE_M, true).map(({ x, y }) => ({
    lat: y / metersPerLat,
    lon: x / metersPerLon,
  }));
}

function compileShape(shapeId: string, points: ShapePoint[]): string {
  points.sort((first, second) => first.sequence - second.sequence);
  const duplicate = points.find((point, index) => point.sequence === points[index - 1]?.sequence);
  if (duplicate) {
    const cause = `shape "${shapeId}" repeats shape_pt_sequence ${duplicate.sequence}.`;
    throw createRowError(SHAPES.fileName, duplicate.rowNumber, cause);
  }
  return encodeShape(simplifyShape(points));
}

/** Reads the shapes that have at least two points, simplified and encoded, by `shape_id`. */
export function readShapes(feed: Feed): Map<string, string> {
  const pointsByShapeId = new Map<string, ShapePoint[]>();
  if (feed.files.has(SHAPES.fileName)) {
    readTable(feed, SHAPES, (row, rowNumber) => {
      const point = {
        lat: row.shape_pt_lat,
        lon: row.shape_pt_lon,
        sequence: row.shape_pt_sequence,
        rowNumber,
      };
      getOrCreate(pointsByShapeId, row.shape_id, () => []).push(point);
    });
  }
  if (pointsByShapeId.size === 0) {
    throw new FeedError(`The feed has no shapes: shapes.txt is missing or empty. ${SHAPES_REQUIRED_REASON}`);
  }
  return new Map(
    [...pointsByShapeId]
      .filter(([, points]) => points.length > 1)
      .map(([shapeId, points]) => [shapeId, compileShape(shapeId, points)]),
  );
}
