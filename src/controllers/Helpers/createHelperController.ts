import { createStore } from 'zustand/vanilla';

import { HELPER_MAX_COUNT } from '../../constants/limits';
import { createHelperRepository } from '../../repositories/helperRepository';
import type { HelperController } from '../../types/dataControllers';
import type { Helper } from '../../types/records';
import type { DataContext, StateLifecycle } from '../Data/dataContext';
import { deletePhotosIfUnused } from '../Data/deletePhotosIfUnused';
import { helperInputSchema } from './helperInputSchema';

/** Makes `primary` the only primary helper and moves it to the front. */
function assignPrimary(helpers: Helper[], primary: Helper | undefined): Helper[] {
  if (!primary) return [];
  const others = helpers.filter(({ id }) => id !== primary.id);
  return [{ ...primary, isPrimary: true }, ...others.map((helper) => ({ ...helper, isPrimary: false }))];
}

export function createHelperController({
  services,
  runExclusive,
}: DataContext): HelperController & StateLifecycle {
  const store = createStore<{ helpers: Helper[] }>(() => ({ helpers: [] }));
  const repository = createHelperRepository(services.storage);

  // The first helper is the primary one, so a deleted or corrupt primary needs no second write.
  const publishHelpers = (helpers: Helper[]) =>
    store.setState({ helpers: assignPrimary(helpers, helpers[0]) });

  return {
    store,
    loadState: async () => publishHelpers(await repository.readHelpers()),
    resetState: () => publishHelpers([]),

    saveHelper: (draft) =>
      runExclusive(async () => {
        const { helpers } = store.getState();
        const previous = helpers.find(({ id }) => id === draft.id);
        if (!previous && helpers.length >= HELPER_MAX_COUNT) {
          throw new Error(`saveHelper cannot store more than ${HELPER_MAX_COUNT} helpers.`);
        }
        const saved = { id: draft.id ?? services.crypto.createUuid(), ...helperInputSchema.parse(draft) };
        const updated = previous
          ? helpers.map((helper) => (helper === previous ? saved : helper))
          : [...helpers, saved];
        const firstOther = updated.find((helper) => helper !== saved);
        const arranged = assignPrimary(updated, saved.isPrimary ? saved : (firstOther ?? saved));
        await repository.writeHelpers(arranged);
        publishHelpers(arranged);
        if (previous) await deletePhotosIfUnused(services, [previous.photoFile]);
      }),

    deleteHelper: (helperId) =>
      runExclusive(async () => {
        const { helpers } = store.getState();
        const deleted = helpers.find(({ id }) => id === helperId);
        if (!deleted) return;
        if (helpers.length === 1)
          throw new Error(`deleteHelper cannot delete the last helper, "${helperId}".`);
        await repository.removeHelper(helperId);
        publishHelpers(helpers.filter((helper) => helper !== deleted));
        await deletePhotosIfUnused(services, [deleted.photoFile]);
      }),
  };
}
