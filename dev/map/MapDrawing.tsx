import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { colors } from '../../src/constants/theme';
import { fontFamilies } from '../../src/constants/typography';
import type { Coordinate } from '../../src/types/geo';
import type { MapProps } from '../../src/types/services';
import type { Basemap, MapLabel } from './basemap';
import type { Projection } from './mapCamera';

const WATER_COLOR = '#C2DFF5';
const PARK_COLOR = '#CDE7CD';
const MAX_LABEL_METERS_PER_POINT = 10;
// A line is drawn when one of its points is this close to the viewport.
const CULLING_MARGIN = 2000;

type MapDrawingProps = Pick<MapProps, 'routeLine' | 'circle' | 'riderPosition'> & {
  basemap: Basemap;
  projection: Projection;
};

export function MapDrawing({ basemap, projection, routeLine, circle, riderPosition }: MapDrawingProps) {
  const { toScreenPoint, isVisible, metersPerPoint } = projection;
  const streetWidth = Math.min(14, Math.max(1.5, 20 / metersPerPoint));

  function formatPath(lines: Coordinate[][]): string {
    return lines
      .map((line) => line.map(toScreenPoint))
      .filter((points) => points.some((point) => isVisible(point, CULLING_MARGIN)))
      .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
      .join('');
  }

  function renderLines(lines: Coordinate[][], color: string, width: number) {
    return (
      <Path
        d={formatPath(lines)}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  function renderCircle(center: Coordinate, radius: number, fill: string, stroke = 'none') {
    const { x, y } = toScreenPoint(center);
    return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={stroke} strokeWidth={2.5} />;
  }

  function renderLabel({ text, start, end }: MapLabel, index: number) {
    const [from, to] = [toScreenPoint(start), toScreenPoint(end)];
    const center = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    if (!isVisible(center)) return null;
    const angle = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
    return (
      <Text
        key={index}
        transform={`translate(${center.x} ${center.y}) rotate(${angle})`}
        y={3.5}
        textAnchor="middle"
        fontFamily={fontFamilies.semiBold}
        fontSize={10}
        fill={colors.textSecondary}
      >
        {text}
      </Text>
    );
  }

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      {renderLines(basemap.streets, colors.white, streetWidth * 0.7)}
      {renderLines(basemap.busStreets, colors.white, streetWidth * 1.4)}
      <Path d={formatPath(basemap.parks)} fill={PARK_COLOR} />
      <Path d={formatPath(basemap.waters)} fill={WATER_COLOR} />
      {metersPerPoint < MAX_LABEL_METERS_PER_POINT && basemap.labels.map(renderLabel)}
      {routeLine && renderLines([routeLine], colors.brand, 8)}
      {circle && renderCircle(circle, circle.radiusM / metersPerPoint, colors.brandDisc, colors.brand)}
      {riderPosition && renderCircle(riderPosition, 24, colors.positionHalo)}
      {riderPosition && renderCircle(riderPosition, 9, colors.positionBlue, colors.white)}
    </Svg>
  );
}
