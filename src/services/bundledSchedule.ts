import { createSchedule } from '../controllers/Transit/createSchedule';
import type { Schedule } from '../types/transit';

export function loadBundledSchedule(): Schedule {
  // `require`, because the type check must pass on a clone that lacks this build product.
  return createSchedule(require('../../assets/schedule.json'));
}
