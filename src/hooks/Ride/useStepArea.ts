import { createContext, useContext } from 'react';

import { FIXED_BAR_MAX_TEXT_SCALE, MAX_TEXT_SCALE, type TextVariant } from '../../constants/typography';
import { useTextScale } from '../useTextScale';

/** In units of the text scale. A shorter area uses smaller text variants and drops optional content. */
const MIN_REGULAR_HEIGHT = 520;
/** A shorter area has room for one button beside the instruction and its detail. */
const MIN_TWO_BUTTON_HEIGHT = 440;

/** The size that is left for a step between the top bar, any notice and the footer. */
export const StepAreaContext = createContext({ width: 0, height: 0 });

export function useStepArea() {
  const { width, height } = useContext(StepAreaContext);
  const isDense = height / useTextScale() < MIN_REGULAR_HEIGHT;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const detailVariant: TextVariant = isDense ? 'captionStrong' : 'lead';
  const figureVariant: TextVariant = isDense ? 'label' : 'title';
  return {
    width,
    height,
    isDense,
    detailVariant,
    figureVariant,
    isShort,
    fixedButtonCount: height < MIN_TWO_BUTTON_HEIGHT ? 1 : 2,
    panelMaxTextScale: isShort ? FIXED_BAR_MAX_TEXT_SCALE : MAX_TEXT_SCALE,
    buttonMaxTextScale: isDense ? 1 : FIXED_BAR_MAX_TEXT_SCALE,
  };
}
