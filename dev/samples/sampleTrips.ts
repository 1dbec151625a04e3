import { CHECKPOINT_RADIUS_M } from '../../src/constants/limits';
import { proposeReturnLeg } from '../../src/controllers/Transit/returnLeg';
import type { AppContainer } from '../../src/types/container';
import type { CheckpointDraft, SavedTrip, TripDraft } from '../../src/types/records';
import type { TripLeg } from '../../src/types/transit';
import { getPictureUri, type PictureName } from '../pictures/samplePictures';
import { getBearingAlong, getDestination, getPositionAlong } from '../simulation/geometry';
import { getRidePath } from '../simulation/getRidePath';
import { createLegPicker } from './sampleLegs';

const CHECKPOINT_OFFSET_M = 20;

// `fraction` is of the distance from the boarding stop to the alighting stop.
const LANDMARKS = [
  { description: 'The big red water tower', picture: 'waterTower', side: 'left', fraction: 0.26 },
  { description: 'The clock tower with a green roof', picture: 'clockTower', side: 'right', fraction: 0.5 },
] as const;

// Each is as long as a trip's name can be.
const LONG_TRIP_NAMES = {
  Library: 'Wednesday reading circle at Main Library',
  Home: 'Home to Grandmother Wilhelmina and Oscar',
  Swimming: 'Swimming lessons with the Saturday group',
  Shopping: 'Weekly grocery shopping with my neighbor',
};

export function savePicture({ services }: AppContainer, name: PictureName): Promise<string> {
  return services.photoStore.savePhoto(getPictureUri(name));
}

async function createCheckpoints(container: AppContainer, leg: TripLeg): Promise<CheckpointDraft[]> {
  const path = getRidePath(container.services.schedule, leg);
  if (!path) return [];
  const { shape, boardStop, alightStop } = path;
  return Promise.all(
    LANDMARKS.map(async ({ description, picture, side, fraction }) => {
      const distanceM = boardStop.distanceM + (alightStop.distanceM - boardStop.distanceM) * fraction;
      const bearing = getBearingAlong(shape, distanceM) + (side === 'left' ? -90 : 90);
      return {
        id: container.services.crypto.createUuid(),
        description,
        side,
        photoFile: await savePicture(container, picture),
        radiusM: CHECKPOINT_RADIUS_M.default,
        ...getDestination(getPositionAlong(shape, distanceM), CHECKPOINT_OFFSET_M, bearing),
      };
    }),
  );
}

async function saveSampleTrip(
  container: AppContainer,
  picture: PictureName,
  fields: TripLeg & Pick<TripDraft, 'name'> & Partial<TripDraft>,
): Promise<SavedTrip> {
  return container.trips.saveTrip({
    id: null,
    destinationPhotoFile: await savePicture(container, picture),
    boardStopPhotoFile: null,
    alightStopPhotoFile: null,
    outboundTripId: null,
    arrivalInstruction: '',
    arrivalPhotoFile: null,
    packingList: [],
    checkpoints: [],
    ...fields,
  });
}

/** Does nothing where no direct bus runs back. */
export async function saveReturnTrip(container: AppContainer, trip: SavedTrip, name: string): Promise<void> {
  const leg = proposeReturnLeg(container.services.schedule, trip);
  if (leg) await saveSampleTrip(container, 'home', { ...leg, name, outboundTripId: trip.id });
}

/** Returns the outbound trips. The first one uses every optional field. */
export async function saveSampleTrips(
  container: AppContainer,
  useLongestNames: boolean,
): Promise<SavedTrip[]> {
  const pickLeg = createLegPicker(container.services.schedule, useLongestNames);
  const getName = (name: keyof typeof LONG_TRIP_NAMES) => (useLongestNames ? LONG_TRIP_NAMES[name] : name);

  const libraryLeg = pickLeg(/library/i);
  const libraryTrip = await saveSampleTrip(container, 'library', {
    ...libraryLeg,
    name: getName('Library'),
    boardStopPhotoFile: await savePicture(container, 'busStop'),
    alightStopPhotoFile: await savePicture(container, 'library'),
    arrivalInstruction: 'Go in the blue door',
    arrivalPhotoFile: await savePicture(container, 'blueDoor'),
    packingList: ['Bus pass', 'Library card', 'Books to give back'],
    checkpoints: await createCheckpoints(container, libraryLeg),
  });
  await saveReturnTrip(container, libraryTrip, getName('Home'));

  return [
    libraryTrip,
    await saveSampleTrip(container, 'pool', { ...pickLeg(/aquatic|pool/i), name: getName('Swimming') }),
    await saveSampleTrip(container, 'shop', { ...pickLeg(/market|mall/i), name: getName('Shopping') }),
  ];
}
