import { useLastBusHome } from '../../hooks/Ride/useLastBusHome';
import { Notice } from '../Common/Notice';

export function LastBusHome() {
  const message = useLastBusHome();
  return message === null ? null : <Notice icon="home" message={message} />;
}
