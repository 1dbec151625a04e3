import { useLayoutEffect } from 'react';

import type { EditorStart } from '../../controllers/TripEditor/editorStart';
import { useTripDraftStore, type TripDraftState } from '../../stores/tripDraftStore';

/** Opens the shared draft with the values of `start`, and closes it on unmount. */
export function useTripDraft({ leg, checkpoints }: EditorStart): TripDraftState {
  useLayoutEffect(() => {
    useTripDraftStore.setState({ draft: { leg, checkpoints } });
    return () => useTripDraftStore.setState({ draft: null });
  }, [leg, checkpoints]);

  return useTripDraftStore((state) => state.draft) ?? { leg, checkpoints };
}
