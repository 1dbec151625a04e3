import { colors, gradients } from '../../src/constants/theme';

// Every drawing is centered on the origin of a 100 x 100 view box.
const VIEW_BOX = '-50 -50 100 100';

const BELL_BODY =
  'M0-29C-13-29-20-19-20-7C-20 5-22 10-27 16C-29.5 19-28 23-24 23H24C28 23 29.5 19 27 16C22 10 20 5 20-7C20-19 13-29 0-29Z';
const BELL_CLAPPER = 'M-8.5 27H8.5A8.6 8.6 0 0 1-8.5 27Z';
const SOUND_ARC = 'M25-27A34 34 0 0 1 32.5-9';

const BRAND_GRADIENT = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="${gradients.brand[0]}"/><stop offset="1" stop-color="${gradients.brand[1]}"/>
  </linearGradient>`;

const BRAND_BACKGROUND = `${BRAND_GRADIENT}
  <rect x="-50" y="-50" width="100" height="100" fill="url(#brand)"/>
  <circle cx="42" cy="-44" r="40" fill="${colors.white}" opacity="0.08"/>
  <circle cx="-46" cy="46" r="32" fill="${colors.navy}" opacity="0.1"/>`;

function drawBell(scale: number): string {
  return `
    <g transform="scale(${scale})" fill="${colors.white}">
      <circle cy="-30" r="5"/><path d="${BELL_BODY}"/><path d="${BELL_CLAPPER}"/>
      <g fill="none" stroke="${colors.white}" stroke-width="4.5" stroke-linecap="round">
        <path d="${SOUND_ARC}"/><path d="${SOUND_ARC}" transform="scale(-1 1)"/>
      </g>
    </g>`;
}

function drawImage(sizePx: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${VIEW_BOX}">${content}</svg>`;
}

/** SVG documents keyed by file name. */
export const BRAND_IMAGES: Record<string, string> = {
  icon: drawImage(1024, BRAND_BACKGROUND + drawBell(0.88)),
  // Android may mask everything outside the central 61%. One white layer also serves as the monochrome icon.
  adaptive_foreground: drawImage(1024, drawBell(0.6)),
  adaptive_background: drawImage(1024, BRAND_BACKGROUND),
  notification_icon: drawImage(96, drawBell(1.25)),
  splash: drawImage(1024, `${BRAND_GRADIENT}<circle r="50" fill="url(#brand)"/>${drawBell(0.78)}`),
};
