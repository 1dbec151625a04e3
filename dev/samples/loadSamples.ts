import type { AppContainer } from '../../src/types/container';
import { saveSampleRideLogs } from './sampleRideLogs';
import { savePicture, saveSampleTrips } from './sampleTrips';
import { TEST_PIN } from './testPin';

// Numbers from 555-0100 to 555-0199 are reserved for fiction.
const HELPERS = [
  { name: 'Sam', longName: 'Samuel Montgomery-Featherstone', phone: '+13605550142', picture: 'faceSam' },
  { name: 'Maria', longName: 'Maria Guadalupe Hernandez Ruiz', phone: '+13605550177', picture: 'faceMaria' },
] as const;

/** Replaces the app's data with what a caregiver would have entered, and ends locked, as first run does. */
export async function loadSamples(container: AppContainer, useLongestNames: boolean): Promise<void> {
  const { data, pin, settings, helpers } = container;
  await data.deleteAllData();
  await pin.createPin(TEST_PIN);
  await settings.setConsent(true);

  for (const [index, { name, longName, phone, picture }] of HELPERS.entries()) {
    await helpers.saveHelper({
      id: null,
      name: useLongestNames ? longName : name,
      phone,
      photoFile: await savePicture(container, picture),
      isPrimary: index === 0,
    });
  }
  await saveSampleRideLogs(container, await saveSampleTrips(container, useLongestNames));
  await settings.updateSettings({
    isFirstRunComplete: true,
    driverCardNote: 'I may need a little more time to get off.',
  });
}
