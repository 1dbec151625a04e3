import { useMemo } from 'react';

import { createLegRoute, type LegRoute } from '../../controllers/TripEditor/legRoute';
import type { TripLeg } from '../../types/transit';
import { useSchedule } from '../useAppData';

export function useLegRoute(leg: TripLeg): LegRoute {
  const schedule = useSchedule();
  return useMemo(() => createLegRoute(schedule, leg), [schedule, leg]);
}
