import { getContrast } from 'color2k';

import { getStepPalette } from '../../../src/components/Ride/stepPalettes';
import { INSTRUCTIONS } from '../../../src/constants/instructions';
import { colors } from '../../../src/constants/theme';
import type { InstructionKind } from '../../../src/types/ride';
import { blendColors } from '../../harness/blendColors';

const RIDER_CONTRAST = 7;

describe.each(Object.keys(INSTRUCTIONS) as InstructionKind[])('the palette of %s', (kind) => {
  const { gradient, text, accent, pillBackground } = getStepPalette(kind);

  it('has 7:1 text on its gradient and on "Say it again"', () => {
    const backgrounds = [...gradient, blendColors(pillBackground, gradient[0])];
    expect(Math.min(...backgrounds.map((color) => getContrast(text, color)))).toBeGreaterThanOrEqual(
      RIDER_CONTRAST,
    );
  });

  it('has a 7:1 accent on white', () => {
    expect(getContrast(accent, colors.white)).toBeGreaterThanOrEqual(RIDER_CONTRAST);
  });
});
