import { create } from 'zustand';

import type { CheckpointDraft } from '../types/records';
import type { TripLeg } from '../types/transit';

/** The part of an unsaved trip that the trip editor shares with the checkpoint editor. */
export type TripDraftState = { leg: TripLeg | null; checkpoints: CheckpointDraft[] };

/** `draft` is null while the trip editor is closed. */
export const useTripDraftStore = create<{ draft: TripDraftState | null }>(() => ({ draft: null }));

function updateDraft(getChanges: (draft: TripDraftState) => Partial<TripDraftState>): void {
  useTripDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...getChanges(draft) } }));
}

export function setDraftLeg(leg: TripLeg): void {
  updateDraft(() => ({ leg }));
}

export function setDraftCheckpoints(checkpoints: CheckpointDraft[]): void {
  updateDraft(() => ({ checkpoints }));
}

export function removeDraftCheckpoint(checkpointId: string): void {
  updateDraft(({ checkpoints }) => ({ checkpoints: checkpoints.filter(({ id }) => id !== checkpointId) }));
}
