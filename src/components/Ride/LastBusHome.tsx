import { useLastBusHome } from '../../hooks/Ride/useLastBusHome';
import { Notice } from '../Common/Notice';

export function LastBusHome() {
  const lastBus = useLastBusHome();
  if (!lastBus) return null;

  const message = lastBus.clockTime
    ? `The last bus home leaves at ${lastBus.clockTime}.`
    : 'There are no more buses home today. Press Help.';
  return <Notice icon="home" message={message} />;
}
