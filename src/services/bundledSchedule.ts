import { createSchedule } from '../controllers/Transit/createSchedule';
import type { Schedule } from '../types/transit';

export function loadBundledSchedule(): Schedule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The type check must pass without this build product.
  return createSchedule(require('../../assets/schedule.json'));
}
