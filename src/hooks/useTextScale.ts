import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '../constants/typography';
import { useSetting } from './useAppData';

/** The text size setting multiplied by the phone's font scale. Never below 1, so no text is under 16. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(useSetting('textScale') * Math.max(fontScale, 1), MAX_TEXT_SCALE);
}
