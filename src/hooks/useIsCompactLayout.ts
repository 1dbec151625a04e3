import { useContentWidth } from './useContentWidth';
import { useTextScale } from './useTextScale';

const MIN_REGULAR_WIDTH = 340;

/** True when large text or a narrow screen leaves too little width for items side by side. */
export function useIsCompactLayout(): boolean {
  return useContentWidth() / useTextScale() < MIN_REGULAR_WIDTH;
}
