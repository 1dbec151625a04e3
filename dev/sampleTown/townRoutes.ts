import type { GridPoint } from './townGrid';

export type ServiceId = 'daily' | 'mondayToSaturday';

/** Departures from the first stop, from `startHour` up to but excluding `endHour`. */
type ServicePeriod = { startHour: number; endHour: number; headwayMinutes: number };

export type TownRoute = {
  number: string;
  name: string;
  color: string;
  serviceId: ServiceId;
  periods: ServicePeriod[];
  /** The corners of each branch, outbound. A path that ends at its start is a one-way loop. */
  paths: GridPoint[][];
};

export const TOWN_AGENCY_NAME = 'Sample Town Transit';

const ALL_HOURS = [
  { startHour: 5, endHour: 22, headwayMinutes: 15 },
  { startHour: 22, endHour: 29, headwayMinutes: 30 },
];
const UNTIL_AFTER_MIDNIGHT = [{ startHour: 6, endHour: 25, headwayMinutes: 20 }];
const DAYTIME = [{ startHour: 7, endHour: 19, headwayMinutes: 30 }];

// prettier-ignore
export const TOWN_ROUTES: TownRoute[] = [
  {
    number: '1', name: 'Northgate', color: 'E3BFA0', serviceId: 'daily', periods: ALL_HOURS,
    paths: [[[0, 0], [0, 4], [3, 4], [3, 10], [9, 10]]],
  },
  {
    number: '3', name: 'Hospital and Airport', color: '6A3FA0', serviceId: 'daily', periods: UNTIL_AFTER_MIDNIGHT,
    paths: [
      [[0, 0], [0, 2], [-4, 2], [-4, 12]],
      [[0, 0], [0, 2], [-4, 2], [-4, 6], [-10, 6]],
    ],
  },
  {
    number: '5', name: 'Lakeside', color: '0B50B8', serviceId: 'daily', periods: ALL_HOURS,
    paths: [[[0, 0], [6, 0], [6, 4], [12, 4], [12, 7]]],
  },
  {
    number: '7', name: 'Old Town Loop', color: 'C2410C', serviceId: 'daily', periods: ALL_HOURS,
    paths: [[[0, 0], [-3, 0], [-3, -3], [3, -3], [3, 2], [0, 2], [0, 0]]],
  },
  {
    number: '9', name: 'Crosstown', color: '14632B', serviceId: 'daily', periods: UNTIL_AFTER_MIDNIGHT,
    paths: [[[-8, 8], [11, 8]]],
  },
  {
    number: '14', name: 'Garden Street', color: '00758A', serviceId: 'daily', periods: ALL_HOURS,
    paths: [[[0, 0], [0, -4], [4, -4], [4, -10], [10, -10]]],
  },
  {
    number: '22', name: 'College', color: '9E1F4F', serviceId: 'mondayToSaturday', periods: DAYTIME,
    paths: [[[0, 0], [6, 0], [6, -6], [12, -6]]],
  },
  {
    number: '40', name: 'Harbor', color: '16213E', serviceId: 'daily', periods: UNTIL_AFTER_MIDNIGHT,
    paths: [[[0, 0], [-2, 0], [-2, -10]]],
  },
];

/** Stops that are named after a destination, by `x,y`. Every terminus is one of them. */
export const LANDMARK_STOP_NAMES: Record<string, string> = {
  '0,0': 'Downtown Station',
  '0,2': 'Town Hall',
  '3,9': 'Central Library',
  '9,10': 'Northgate',
  '-4,12': 'Valley Hospital',
  '-10,6': 'Airport',
  '8,4': 'Aquatic Center',
  '12,7': 'Lakeside',
  '-8,8': 'Westfield',
  // As long as Bellingham's longest stop names and sign, for the small-screen screenshots.
  '-6,8': 'Sunset St at Wintergreen Transportation Center',
  '6,8': 'Sunset St at Larkspur Valley Community Fairground',
  '11,8': 'Aspen/Summit/Highlands',
  '10,-10': 'Quarry Park',
  '6,-6': 'Farmers Market',
  '12,-6': 'Community College',
  '-2,-10': 'Ferry Terminal',
};
