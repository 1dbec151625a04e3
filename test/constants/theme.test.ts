import { getContrast, rgba } from 'color2k';
import * as fc from 'fast-check';

import { colors, gradients } from '../../src/constants/theme';
import { getBadgeColors } from '../../src/utils/badgeColors';
import { blendColors } from '../harness/blendColors';

const DARK_GRADIENTS = ['navy', 'blue', 'raspberry', 'green', 'brown'];

const RIDER_PAIRS = [
  ...['white', 'page', 'fill', 'notice', 'brandTint', 'greenTint', 'amber'].map((name) => ['ink', name]),
  ...['white', 'page', 'fill', 'brandTint'].map((name) => ['textSecondary', name]),
  ...['brandStrong', 'blue', 'green', 'brown', 'navy', 'red'].map((name) => ['white', name]),
  ['brandStrong', 'page'],
  ['brandStrong', 'brandTint'],
  ['greenDark', 'greenTint'],
];

const OTHER_PAIRS = [
  ['outline', 'white'],
  ['textSecondary', 'line'],
  ['red', 'page'],
];

describe("the rider's text has 7:1 contrast", () => {
  it.each(RIDER_PAIRS)('%s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(7);
  });

  it.each(DARK_GRADIENTS.flatMap((name) => gradients[name].map((stop) => [name, stop])))(
    'white on the %s gradient at %s',
    (_, stop) => {
      expect(getContrast(colors.white, stop)).toBeGreaterThanOrEqual(7);
    },
  );

  it.each(gradients.amber)('ink on the amber gradient at %s', (stop) => {
    expect(getContrast(colors.ink, stop)).toBeGreaterThanOrEqual(7);
  });

  it("a trip's name over a white photo", () => {
    expect(getContrast(colors.white, blendColors(colors.photoShade, colors.white))).toBeGreaterThanOrEqual(7);
  });
});

describe('other text has 4.5:1 contrast', () => {
  it.each(OTHER_PAIRS)('%s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('a route badge of any color', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    fc.assert(
      fc.property(channel, channel, channel, (red, green, blue) => {
        const { text, background } = getBadgeColors(rgba(red, green, blue, 1), colors.white, colors.ink);
        expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
