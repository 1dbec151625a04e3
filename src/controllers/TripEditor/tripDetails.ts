import { z } from 'zod';

import { PACKING_ITEM_MAX_LENGTH } from '../../constants/limits';
import type { CheckpointDraft, SavedTrip, TripDraft } from '../../types/records';
import type { Stop, TripLeg } from '../../types/transit';
import { createTextSchema } from '../Data/createTextSchema';
import { isSameStop } from '../Transit/isSameStop';
import { arrivalInstructionSchema, tripNameSchema } from '../Trips/tripInputSchemas';

/** `stop` is the stop that the photo shows, which may no longer be the trip's. */
export type StopPhoto = { photoFile: string; stop: Stop };

export const tripDetailsSchema = z
  .object({
    name: tripNameSchema,
    destinationPhotoFile: z.string().nullable(),
    boardStopPhoto: z.custom<StopPhoto | null>(),
    alightStopPhoto: z.custom<StopPhoto | null>(),
    arrivalInstruction: arrivalInstructionSchema,
    arrivalPhotoFile: z.string().nullable(),
    // Blank and repeated items are valid here, and are dropped when the trip is saved.
    packingItems: z.array(z.object({ text: createTextSchema(PACKING_ITEM_MAX_LENGTH) })),
  })
  .refine(({ arrivalInstruction, arrivalPhotoFile }) => arrivalPhotoFile === null || arrivalInstruction, {
    path: ['arrivalInstruction'],
    error: 'Add words to go with the photo, or remove the photo.',
  });

export type TripDetails = z.infer<typeof tripDetailsSchema>;

export const EMPTY_TRIP_DETAILS: TripDetails = {
  name: '',
  destinationPhotoFile: null,
  boardStopPhoto: null,
  alightStopPhoto: null,
  arrivalInstruction: '',
  arrivalPhotoFile: null,
  packingItems: [],
};

export function createStopPhoto(photoFile: string | null, stop: Stop): StopPhoto | null {
  return photoFile === null ? null : { photoFile, stop };
}

export function getTripDetails(trip: SavedTrip): TripDetails {
  return {
    name: trip.name,
    destinationPhotoFile: trip.destinationPhotoFile,
    boardStopPhoto: createStopPhoto(trip.boardStopPhotoFile, trip.boardStop),
    alightStopPhoto: createStopPhoto(trip.alightStopPhotoFile, trip.alightStop),
    arrivalInstruction: trip.arrivalInstruction,
    arrivalPhotoFile: trip.arrivalPhotoFile,
    packingItems: trip.packingList.map((text) => ({ text })),
  };
}

type StopPhotoField = 'boardStopPhoto' | 'alightStopPhoto';
type StaleStopPhoto = { fieldName: StopPhotoField; photo: StopPhoto; currentStop: Stop };

/** Photos of a stop that the leg no longer uses. The caregiver must keep or remove each one. */
export function findStaleStopPhotos(
  details: Pick<TripDetails, StopPhotoField>,
  leg: TripLeg,
): StaleStopPhoto[] {
  const fields = [
    { fieldName: 'boardStopPhoto', currentStop: leg.boardStop },
    { fieldName: 'alightStopPhoto', currentStop: leg.alightStop },
  ] as const;
  return fields.flatMap(({ fieldName, currentStop }) => {
    const photo = details[fieldName];
    return photo && !isSameStop(photo.stop, currentStop) ? [{ fieldName, photo, currentStop }] : [];
  });
}

export function createTripDraft(
  ids: Pick<TripDraft, 'id' | 'outboundTripId'>,
  leg: TripLeg,
  { boardStopPhoto, alightStopPhoto, packingItems, ...details }: TripDetails,
  checkpoints: CheckpointDraft[],
): TripDraft {
  return {
    ...leg,
    ...ids,
    ...details,
    boardStopPhotoFile: boardStopPhoto?.photoFile ?? null,
    alightStopPhotoFile: alightStopPhoto?.photoFile ?? null,
    packingList: [...new Set(packingItems.map(({ text }) => text))].filter((text) => text !== ''),
    checkpoints,
  };
}
