import { CheckpointEditor } from '../components/CheckpointEditor/CheckpointEditor';
import { useTripDraftStore } from '../stores/tripDraftStore';
import type { ScreenProps } from '../types/navigation';

export function CheckpointEditorScreen({ route }: ScreenProps<'CheckpointEditor'>) {
  const draft = useTripDraftStore((state) => state.draft);

  // The draft is gone when this screen closes together with the trip editor below it.
  if (!draft?.leg) return null;
  return (
    <CheckpointEditor
      leg={draft.leg}
      checkpoints={draft.checkpoints}
      checkpointId={route.params.checkpointId}
    />
  );
}
