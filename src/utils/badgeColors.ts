import { darken, getContrast } from 'color2k';

const MIN_CONTRAST = 4.5;
const DARKEN_STEP = 0.02;

/** Picks the more readable text color, and darkens a mid-tone background until the text is readable. */
export function getBadgeColors(background: string, lightText: string, darkText: string) {
  if (getContrast(background, darkText) >= Math.max(MIN_CONTRAST, getContrast(background, lightText))) {
    return { background, text: darkText };
  }
  let darkened = background;
  while (getContrast(darkened, lightText) < MIN_CONTRAST) {
    darkened = darken(darkened, DARKEN_STEP);
  }
  return { background: darkened, text: lightText };
}
