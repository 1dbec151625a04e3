import { fitFontSize, getBalancedWidth } from '../../src/utils/textFitting';

const LIMITS = { maxFontSize: 64, lineHeightRatio: 1, width: 328, height: 300 };

describe('fitFontSize', () => {
  it('keeps the maximum size when the text fits', () => {
    expect(fitFontSize('Get off now', LIMITS)).toBe(64);
  });

  it('shrinks until the longest word fits on one line', () => {
    // Ten glyphs of 0.9 em fit in 328 at size 36.
    expect(fitFontSize('Go WWWWWWWWWW', LIMITS)).toBe(36);
  });

  it('shrinks until the lines fit the height', () => {
    expect(fitFontSize('Ring the bell now', { ...LIMITS, height: 100 })).toBe(50);
  });

  it('stops at a readable size when a word cannot fit', () => {
    expect(fitFontSize('W'.repeat(80), LIMITS)).toBe(20);
  });
});

describe('getBalancedWidth', () => {
  it('narrows two lines to the width of the longer one', () => {
    expect(getBalancedWidth('Stay on the bus', 48, 358)).toBe(getBalancedWidth('Stay on', 48, 358));
  });

  it('keeps the full width when a word cannot fit', () => {
    expect(getBalancedWidth('W'.repeat(80), 20, 328)).toBe(328);
  });
});
