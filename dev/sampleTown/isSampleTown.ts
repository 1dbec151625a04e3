import type { Schedule } from '../../src/types/transit';
import { TOWN_AGENCY_NAME } from './townRoutes';

export function isSampleTown(schedule: Schedule): boolean {
  return schedule.getInfo().agencyName === TOWN_AGENCY_NAME;
}
