import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { pictureColors as paint } from '../../constants/pictureColors';
import { colors } from '../../constants/theme';

export type PictureSubject = 'destination' | 'home' | 'stop' | 'landmark';

// Symbols, not likenesses: a rider must not look out for a building that is not there.
const SUBJECTS = {
  destination: (
    <G>
      <Ellipse cx={180} cy={168} rx={30} ry={7} fill={paint.darkFoliage} />
      <Path d="M180 168c-22-34-44-56-44-84a44 44 0 0 1 88 0c0 28-22 50-44 84z" fill={colors.brand} />
      <Circle cx={180} cy={84} r={18} fill={paint.cloud} />
    </G>
  ),
  home: (
    <G>
      <Circle cx={180} cy={96} r={56} fill={colors.brand} />
      <Path d="M180 62l36 32h-10v32h-18v-20h-16v20h-18v-32h-10z" fill={paint.cloud} />
    </G>
  ),
  stop: (
    <G>
      <Rect x={177} y={90} width={6} height={92} fill={paint.metal} />
      <Rect x={146} y={46} width={68} height={76} rx={12} fill={colors.blue} />
      <Rect x={161} y={60} width={38} height={42} rx={7} fill={paint.cloud} />
      <Rect x={166} y={67} width={28} height={16} rx={2} fill={colors.blue} />
      <Circle cx={169} cy={93} r={3} fill={colors.blue} />
      <Circle cx={191} cy={93} r={3} fill={colors.blue} />
      <Rect x={165} y={100} width={7} height={9} rx={2} fill={paint.cloud} />
      <Rect x={188} y={100} width={7} height={9} rx={2} fill={paint.cloud} />
    </G>
  ),
  landmark: (
    <G>
      <Path
        d="M112 100q68-76 136 0q-68 76-136 0z"
        fill={paint.cloud}
        stroke={colors.navy}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Circle cx={180} cy={100} r={26} fill={colors.brand} />
      <Circle cx={180} cy={100} r={11} fill={colors.navy} />
    </G>
  ),
};

type DrawnPictureProps = { subject: PictureSubject };

/** Fills its parent. Shown where there is no photo. */
export function DrawnPicture({ subject }: DrawnPictureProps) {
  return (
    <Svg
      testID="drawn-picture"
      width="100%"
      height="100%"
      viewBox="0 0 360 210"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={360} height={210} fill={paint.sky} />
      <Ellipse cx={58} cy={44} rx={38} ry={11} fill={paint.cloud} />
      <Ellipse cx={300} cy={32} rx={30} ry={9} fill={paint.cloud} />
      <Path d="M0 128q80-42 170-4t190-14v100H0z" fill={paint.farHill} />
      <Rect y={158} width={360} height={52} fill={paint.grass} />
      <Rect y={180} width={360} height={30} fill={paint.sidewalk} />
      {[46, 314].map((centerX) => (
        <G key={centerX}>
          <Rect x={centerX - 4} y={134} width={8} height={38} fill={paint.trunk} />
          <Circle cx={centerX} cy={116} r={28} fill={paint.foliage} />
          <Circle cx={centerX - 12} cy={126} r={17} fill={paint.darkFoliage} />
        </G>
      ))}
      {SUBJECTS[subject]}
    </Svg>
  );
}
