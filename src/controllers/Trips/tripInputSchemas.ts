import { z } from 'zod';

import {
  ARRIVAL_INSTRUCTION_MAX_LENGTH,
  CHECKPOINT_DESCRIPTION_MAX_LENGTH,
  CHECKPOINT_RADIUS_M,
  PACKING_ITEM_MAX_COUNT,
  PACKING_ITEM_MAX_LENGTH,
  TRIP_NAME_MAX_LENGTH,
} from '../../constants/limits';
import { createTextSchema } from '../Data/createTextSchema';

export const tripNameSchema = createTextSchema(TRIP_NAME_MAX_LENGTH).min(1, 'Give the trip a name.');

export const arrivalInstructionSchema = createTextSchema(ARRIVAL_INSTRUCTION_MAX_LENGTH);

const packingItemSchema = createTextSchema(PACKING_ITEM_MAX_LENGTH).min(1, 'Type something to bring.');

const packingListSchema = z
  .array(packingItemSchema)
  .max(PACKING_ITEM_MAX_COUNT, `The list can have up to ${PACKING_ITEM_MAX_COUNT} things.`);

const checkpointDescriptionSchema = createTextSchema(CHECKPOINT_DESCRIPTION_MAX_LENGTH).min(
  1,
  'Describe what the rider will see.',
);

export const tripInputSchema = z.object({
  name: tripNameSchema,
  arrivalInstruction: arrivalInstructionSchema,
  packingList: packingListSchema,
});

export const checkpointInputSchema = z.object({
  description: checkpointDescriptionSchema,
  radiusM: z.int().min(CHECKPOINT_RADIUS_M.min).max(CHECKPOINT_RADIUS_M.max),
});
