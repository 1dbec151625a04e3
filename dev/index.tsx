import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { createSchedule } from '../src/controllers/Transit/createSchedule';
import { createDeviceCrypto } from '../src/services/deviceCrypto';
import { createDeviceSoundPlayer } from '../src/services/deviceSoundPlayer';
import { createDeviceSpeaker } from '../src/services/deviceSpeaker';
import { createDeviceStorage } from '../src/services/deviceStorage';
import { createDeviceVibrator } from '../src/services/deviceVibrator';
import { createDeviceWakeLock } from '../src/services/deviceWakeLock';
import { createDevEnvironment } from './createDevEnvironment';
import { DevRoot } from './menu/DevRoot';

async function startDevEnvironment() {
  const environment = await createDevEnvironment({
    schedule: createSchedule(require('./generated/schedule.json')),
    storage: createDeviceStorage(),
    crypto: createDeviceCrypto(),
    soundPlayer: createDeviceSoundPlayer(),
    vibrator: createDeviceVibrator(),
    speaker: createDeviceSpeaker(),
    wakeLock: createDeviceWakeLock(),
  });
  globalThis.devControls = environment.controls;
  void environment.runPlayback();
  return environment;
}

const environmentPromise = startDevEnvironment();

registerRootComponent(() => (
  <Suspense>
    <DevRoot environmentPromise={environmentPromise} />
  </Suspense>
));
