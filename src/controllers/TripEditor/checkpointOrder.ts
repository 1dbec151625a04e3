import type { Coordinate } from '../../types/geo';
import type { CheckpointDraft } from '../../types/records';
import { findCheckpointProgressM, findSkippedCheckpointIds } from '../RideEngine/routeGeometry';

/** `offRoute`: the route never enters the radius. `outOfOrder`: it does, but before an earlier checkpoint. */
export type CheckpointProblem = 'offRoute' | 'outOfOrder';

/** Returns the problem of each checkpoint that a ride would skip, by checkpoint id. */
export function findCheckpointProblems(
  line: Coordinate[],
  checkpoints: CheckpointDraft[],
): Map<string, CheckpointProblem> {
  const skippedIds = findSkippedCheckpointIds(line, checkpoints);
  return new Map(
    checkpoints
      .filter(({ id }) => skippedIds.includes(id))
      .map((checkpoint) => [
        checkpoint.id,
        findCheckpointProgressM(line, checkpoint) === null ? 'offRoute' : 'outOfOrder',
      ]),
  );
}

/** Checkpoints that are off the route go last. */
export function sortCheckpoints(line: Coordinate[], checkpoints: CheckpointDraft[]): CheckpointDraft[] {
  return checkpoints
    .map((checkpoint) => ({
      checkpoint,
      progressM: findCheckpointProgressM(line, checkpoint) ?? Number.MAX_VALUE,
    }))
    .sort((first, second) => first.progressM - second.progressM)
    .map(({ checkpoint }) => checkpoint);
}

function insertAtIndex(checkpoints: CheckpointDraft[], checkpoint: CheckpointDraft, index: number) {
  return [...checkpoints.slice(0, index), checkpoint, ...checkpoints.slice(index)];
}

function findInsertionIndex(line: Coordinate[], checkpoints: CheckpointDraft[], inserted: CheckpointDraft) {
  const insertedProgressM = findCheckpointProgressM(line, inserted) ?? Infinity;
  // Each checkpoint is searched from the one before it, since a loop can pass a landmark twice.
  let progressM = 0;
  for (const [index, checkpoint] of checkpoints.entries()) {
    progressM = findCheckpointProgressM(line, checkpoint, progressM) ?? progressM;
    if (progressM > insertedProgressM) return index;
  }
  return checkpoints.length;
}

/** Inserts a new checkpoint in route order. An edited one keeps its index if the ride then skips nothing. */
export function upsertCheckpoint(
  line: Coordinate[],
  checkpoints: CheckpointDraft[],
  checkpoint: CheckpointDraft,
): CheckpointDraft[] {
  const replaced = checkpoints.map((other) => (other.id === checkpoint.id ? checkpoint : other));
  if (replaced.includes(checkpoint) && findSkippedCheckpointIds(line, replaced).length === 0) return replaced;

  const others = checkpoints.filter(({ id }) => id !== checkpoint.id);
  return insertAtIndex(others, checkpoint, findInsertionIndex(line, others, checkpoint));
}

export function moveCheckpoint(checkpoints: CheckpointDraft[], checkpoint: CheckpointDraft, toIndex: number) {
  const others = checkpoints.filter(({ id }) => id !== checkpoint.id);
  return insertAtIndex(others, checkpoint, toIndex);
}
