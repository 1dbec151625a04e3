import type { IconName } from '../types/icon';
import type { LocationProblem } from '../types/rideControllers';

type LocationProblemText = { icon: IconName; title: string; message: string; actionLabel: string };

export const LOCATION_PROBLEMS: Record<LocationProblem, LocationProblemText> = {
  locationOff: {
    icon: 'location',
    title: 'Location is off',
    message: 'Turn it on, so we can tell you when to get off.',
    actionLabel: 'Turn on location',
  },
  locationDenied: {
    icon: 'location',
    title: 'NextBell cannot see where you are',
    message: 'Allow location, so we can tell you when to get off.',
    actionLabel: 'Allow location',
  },
  locationApproximate: {
    icon: 'locate',
    title: 'Your location is not exact',
    message: 'Turn on Precise Location, so we can tell you when to get off.',
    actionLabel: 'Open Settings',
  },
};
