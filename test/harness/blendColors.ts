import { parseToRgba, rgba } from 'color2k';

/** Composites a translucent `overlay` on an opaque `background`. */
export function blendColors(overlay: string, background: string) {
  const top = parseToRgba(overlay);
  const bottom = parseToRgba(background);
  const blendChannel = (index: 0 | 1 | 2) => top[index] * top[3] + bottom[index] * (1 - top[3]);
  return rgba(blendChannel(0), blendChannel(1), blendChannel(2), 1);
}
