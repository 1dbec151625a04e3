import { BeforeRideSteps } from '../components/BeforeRide/BeforeRideSteps';
import { useTrip } from '../hooks/useAppData';
import type { ScreenProps } from '../types/navigation';

export function BeforeRideScreen({ route }: ScreenProps<'BeforeRide'>) {
  const trip = useTrip(route.params.tripId);
  return trip ? <BeforeRideSteps trip={trip} /> : null;
}
