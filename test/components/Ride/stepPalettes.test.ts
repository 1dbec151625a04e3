import { getContrast, parseToRgba, rgba } from 'color2k';

import { getStepPalette } from '../../../src/components/Ride/stepPalettes';
import { INSTRUCTIONS } from '../../../src/constants/instructions';
import { colors } from '../../../src/constants/theme';
import type { InstructionKind } from '../../../src/types/ride';

const RIDER_CONTRAST = 7;

function blendColors(overlay: string, background: string) {
  const top = parseToRgba(overlay);
  const bottom = parseToRgba(background);
  const blendChannel = (index: 0 | 1 | 2) => top[index] * top[3] + bottom[index] * (1 - top[3]);
  return rgba(blendChannel(0), blendChannel(1), blendChannel(2), 1);
}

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
