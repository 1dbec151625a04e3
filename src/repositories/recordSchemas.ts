import { z } from 'zod';

import type { Checkpoint, Helper, RideEvent, RideLog, SavedTrip, Settings, Trip } from '../types/records';

// These schemas check structure only. Form limits stay out, so that changing one cannot corrupt stored data.

const instantSchema = z.iso.datetime({ offset: true });
const photoFileSchema = z.string().nullable();
const sideSchema = z.enum(['left', 'right']);
const warnStopsSchema = z.literal([1, 2, 3]);
const coordinateShape = { lat: z.number(), lon: z.number() };

const stopVisitSchema = z.object({
  ...coordinateShape,
  id: z.string(),
  code: z.string(),
  name: z.string(),
  visitIndex: z.int().nonnegative(),
});

export const tripSchema = z.object({
  id: z.string(),
  name: z.string(),
  routeId: z.string(),
  routeShortName: z.string(),
  directionId: z.literal([0, 1]),
  boardStop: stopVisitSchema,
  alightStop: stopVisitSchema,
  destinationPhotoFile: photoFileSchema,
  boardStopPhotoFile: photoFileSchema,
  alightStopPhotoFile: photoFileSchema,
  checkpointIds: z.array(z.string()),
  outboundTripId: z.string().nullable().default(null),
  arrivalInstruction: z.string().default(''),
  arrivalPhotoFile: photoFileSchema.default(null),
  packingList: z.array(z.string()).default([]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}) satisfies z.ZodType<Trip>;

export const checkpointSchema = z.object({
  ...coordinateShape,
  id: z.string(),
  tripId: z.string(),
  order: z.int(),
  description: z.string(),
  photoFile: photoFileSchema,
  side: sideSchema,
  radiusM: z.number(),
}) satisfies z.ZodType<Checkpoint>;

export const savedTripSchema = tripSchema.extend({
  checkpoints: z.array(checkpointSchema),
}) satisfies z.ZodType<SavedTrip>;

export const helperSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  photoFile: photoFileSchema,
  isPrimary: z.boolean(),
}) satisfies z.ZodType<Helper>;

export const settingsSchema = z.object({
  isFirstRunComplete: z.boolean(),
  consentAt: instantSchema.nullable(),
  studyCode: z.string().nullable(),
  warnStops: warnStopsSchema,
  voice: z.boolean(),
  textScale: z.literal([1, 1.25, 1.5]),
  batterySaver: z.boolean(),
  driverCardNote: z.string().default(''),
}) satisfies z.ZodType<Settings>;

function createEventSchema<const Type extends string, const Detail extends string>(
  type: Type,
  details: Detail[],
) {
  return z.object({ type: z.literal(type), detail: z.literal(details), at: instantSchema });
}

export const rideEventSchema = z.discriminatedUnion('type', [
  createEventSchema('stateChange', [
    'walkingToStop',
    'waiting',
    'onBoard',
    'approaching',
    'alight',
    'arrived',
    'missedStop',
  ]),
  createEventSchema('checkpoint', sideSchema.options),
  createEventSchema('bellAlert', ['bellWarning', 'ringBell']),
  createEventSchema('helpCall', ['helper', 'emergency']),
  createEventSchema('helpText', ['lost', 'missedStop', 'arrived', 'location']),
  createEventSchema('offRoute', ['wrongBus', 'rejoined']),
]) satisfies z.ZodType<RideEvent>;

export const rideLogSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  tripName: z.string(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  outcome: z.enum(['arrived', 'ended', 'missed']),
  warnStops: warnStopsSchema,
  appVersion: z.string(),
  hasConsent: z.boolean(),
  events: z.array(rideEventSchema),
}) satisfies z.ZodType<RideLog>;
