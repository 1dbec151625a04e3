import { createStore } from 'zustand/vanilla';

import { settingsSchema } from '../../repositories/recordSchemas';
import { createSettingsRepository, DEFAULT_SETTINGS } from '../../repositories/settingsRepository';
import type { SettingsController } from '../../types/dataControllers';
import type { Settings } from '../../types/records';
import type { DataContext, StateLifecycle } from '../Data/dataContext';
import { createRandomCode } from '../Pin/randomCodes';
import { driverCardNoteSchema } from './settingsInputSchemas';

// Without leading letters, a spreadsheet could read a code as a number or a date.
const STUDY_CODE_PREFIX = 'NB-';

export function createSettingsController({
  services,
  runExclusive,
}: DataContext): SettingsController & StateLifecycle {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const repository = createSettingsRepository(services.storage);

  async function saveChanges(changes: Partial<Settings>): Promise<void> {
    const settings = settingsSchema.parse({ ...store.getState(), ...changes });
    await repository.writeSettings(settings);
    store.setState(settings);
  }

  return {
    store,
    loadState: async () => store.setState(await repository.readSettings()),
    resetState: () => store.setState(DEFAULT_SETTINGS),

    updateSettings: ({ driverCardNote, ...changes }) =>
      runExclusive(() =>
        saveChanges(
          driverCardNote === undefined
            ? changes
            : { ...changes, driverCardNote: driverCardNoteSchema.parse(driverCardNote) },
        ),
      ),

    setConsent: (hasConsent) =>
      runExclusive(() => {
        if (!hasConsent) return saveChanges({ consentAt: null });
        const { consentAt, studyCode } = store.getState();
        return saveChanges({
          consentAt: consentAt ?? new Date(services.clock.getNowMs()).toISOString(),
          studyCode: studyCode ?? STUDY_CODE_PREFIX + createRandomCode(services.crypto),
        });
      }),
  };
}
