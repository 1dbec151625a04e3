import { colors } from '../../src/constants/theme';
import { PIN_HEIGHTS } from '../../src/services/mapPinSizes';

const PIN_VIEW_BOX = { width: 32, height: 42 };
const PIN_OUTLINE = 'M16 41C12 34 2 26 2 15.5a14 14 0 0 1 28 0C30 26 20 34 16 41Z';
const RIDER_DOT_SIZE = 48;

const DOT_GLYPH = '<circle cx="16" cy="15.5" r="5"/>';
const FLAG_GLYPH = '<path d="M10.5 8.5h12.5l-3 4.5 3 4.5H12.7V24h-2.2Z"/>';
const STAR_GLYPH = '<path d="M16 7.5l2.4 5.2 5.6.6-4.2 3.8 1.2 5.6-5-2.9-5 2.9 1.2-5.6L8 13.3l5.6-.6Z"/>';
const CHECK_GLYPH = '<path d="M9 16l2.2-2.2 3.1 3.1 6.5-6.5 2.2 2.2-8.7 8.7Z"/>';

function drawPin(height: number, color: string, glyph: string): string {
  const width = Math.round((height * PIN_VIEW_BOX.width) / PIN_VIEW_BOX.height);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${PIN_VIEW_BOX.width} ${PIN_VIEW_BOX.height}">
      <path d="${PIN_OUTLINE}" fill="${color}" stroke="${colors.white}" stroke-width="2" stroke-linejoin="round"/>
      <g fill="${colors.white}">${glyph}</g>
    </svg>`;
}

/** SVG documents keyed by file name. Each kind of pin has its own glyph, so color is never the only cue. */
export const MAP_IMAGES: Record<string, string> = {
  stop: drawPin(PIN_HEIGHTS.stop, colors.brand, DOT_GLYPH),
  selected_stop: drawPin(PIN_HEIGHTS.selectedStop, colors.brandStrong, CHECK_GLYPH),
  destination: drawPin(PIN_HEIGHTS.destination, colors.green, FLAG_GLYPH),
  checkpoint: drawPin(PIN_HEIGHTS.checkpoint, colors.blue, STAR_GLYPH),
  rider: `
    <svg xmlns="http://www.w3.org/2000/svg" width="${RIDER_DOT_SIZE}" height="${RIDER_DOT_SIZE}" viewBox="-24 -24 48 48">
      <circle r="24" fill="${colors.positionHalo}"/>
      <circle r="9" fill="${colors.positionBlue}" stroke="${colors.white}" stroke-width="3"/>
    </svg>`,
};
