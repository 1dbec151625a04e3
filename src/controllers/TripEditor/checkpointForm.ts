import { z } from 'zod';

import { CHECKPOINT_RADIUS_M } from '../../constants/limits';
import type { Coordinate } from '../../types/geo';
import type { CheckpointDraft } from '../../types/records';
import { findCheckpointProgressM } from '../RideEngine/routeGeometry';
import { checkpointInputSchema } from '../Trips/tripInputSchemas';

/** Says why the route `line` never enters the radius, or returns undefined if it does. */
export function describeOffRoute(line: Coordinate[], position: Coordinate, radiusM: number) {
  const isEntered = (testedRadiusM: number) =>
    findCheckpointProgressM(line, { ...position, radiusM: testedRadiusM }) !== null;
  if (isEntered(radiusM)) return undefined;
  return isEntered(CHECKPOINT_RADIUS_M.max)
    ? 'The bus does not come this close. Raise the alert distance, or pick a place nearer the route.'
    : 'The bus does not pass this place on this trip. Pick a place on the route.';
}

export function createCheckpointFormSchema(line: Coordinate[]) {
  return checkpointInputSchema
    .extend({
      position: z.object({ lat: z.number(), lon: z.number() }, 'Choose where the checkpoint is.'),
      photoFile: z.string().nullable(),
      side: z.enum(['left', 'right'], 'Choose left or right.'),
    })
    .superRefine(({ position, radiusM }, context) => {
      const message = describeOffRoute(line, position, radiusM);
      if (message) context.addIssue({ code: 'custom', path: ['position'], message });
    });
}

export type CheckpointForm = z.infer<ReturnType<typeof createCheckpointFormSchema>>;

/** A new checkpoint has no default side, because a wrong one would make the rider look away. */
export function getCheckpointFormValues(checkpoint: CheckpointDraft | undefined): Partial<CheckpointForm> {
  if (!checkpoint) return { description: '', photoFile: null, radiusM: CHECKPOINT_RADIUS_M.default };
  const { description, photoFile, side, radiusM, lat, lon } = checkpoint;
  return { description, photoFile, side, radiusM, position: { lat, lon } };
}
