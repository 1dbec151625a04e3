import type { AppContainer } from '../../src/types/container';
import type { DevSwitches } from '../state/devSwitches';

function throwRenderError(): never {
  throw new Error('The rendering switch is set to failing.');
}

/** Returns the container for the views. Controllers keep the working services, so a ride continues. */
export function applyViewFaults(
  container: AppContainer,
  { map, rendering }: Pick<DevSwitches, 'map' | 'rendering'>,
): AppContainer {
  const { schedule, MapView } = container.services;
  const services = {
    ...container.services,
    MapView: map === 'available' ? MapView : null,
    // Route badges call `getRoute` while they render, and the Help sheet does not call it.
    schedule: rendering === 'failing' ? { ...schedule, getRoute: throwRenderError } : schedule,
  };
  return { ...container, services };
}
