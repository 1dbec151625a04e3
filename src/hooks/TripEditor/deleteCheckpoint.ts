import { requestConfirmation } from '../../stores/dialogStore';
import { removeDraftCheckpoint } from '../../stores/tripDraftStore';
import type { CheckpointDraft } from '../../types/records';

/** Asks, and then removes the checkpoint from the draft. Resolves to whether it was removed. */
export async function deleteCheckpoint({ id, description }: CheckpointDraft): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this checkpoint?',
    message: description,
    confirmLabel: 'Delete checkpoint',
    cancelLabel: 'Keep checkpoint',
    isDestructive: true,
  });
  if (isConfirmed) removeDraftCheckpoint(id);
  return isConfirmed;
}
