const MIN_FONT_SIZE = 20;
const FONT_SIZE_STEP = 2;
const WIDTH_STEP = 8;

/** Upper bounds of the bold font's advance widths, in em. Other capitals and digits take the default. */
const GLYPH_WIDTHS_EM: [RegExp, number][] = [
  [/[ ijl.,]/, 0.35],
  [/[frtI]/, 0.43],
  [/[EFJLSTZ]/, 0.63],
  [/[mwMW…]/, 0.9],
  [/[a-z]/, 0.61],
];
const DEFAULT_GLYPH_WIDTH_EM = 0.77;

function getWidthEm(text: string): number {
  return [...text].reduce(
    (width, glyph) =>
      width + (GLYPH_WIDTHS_EM.find(([glyphs]) => glyphs.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH_EM),
    0,
  );
}

/** Infinity when a word is wider than a line. */
function countLines(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let line = '';
  for (const word of text.split(/\s+/)) {
    if (getWidthEm(word) > lineWidthEm) return Infinity;
    line = `${line} ${word}`.trim();
    if (getWidthEm(line) > lineWidthEm) {
      lineCount += 1;
      line = word;
    }
  }
  return lineCount;
}

type FitLimits = { maxFontSize: number; lineHeightRatio: number; width: number; height: number };

/** The largest size at which `text` fits with no broken word. `adjustsFontSizeToFit` breaks words first. */
export function fitFontSize(
  text: string,
  { maxFontSize, lineHeightRatio, width, height }: FitLimits,
): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    if (countLines(text, width / fontSize) * Math.round(fontSize * lineHeightRatio) <= height)
      return fontSize;
  }
  return MIN_FONT_SIZE;
}

/** The narrowest width that adds no line, so that "Stay on / the bus" does not wrap as "Stay on the / bus". */
export function getBalancedWidth(text: string, fontSize: number, maxWidth: number): number {
  const lineCount = countLines(text, maxWidth / fontSize);
  if (lineCount === Infinity) return maxWidth;
  let width = maxWidth;
  while (width > WIDTH_STEP && countLines(text, (width - WIDTH_STEP) / fontSize) === lineCount)
    width -= WIDTH_STEP;
  return width;
}
