import { useCallback } from 'react';

import { resolveLocationProblem } from '../../controllers/Location/locationAccess';
import { useAsyncValue } from '../useAsyncValue';
import { useContainer } from '../useContainer';
import { useSaveAction } from '../useSaveAction';
import { describePermissions, type PermissionKind } from '../../controllers/Settings/describePermissions';

const REQUEST_FAILURE = {
  title: 'That did not open',
  message: 'Open the phone’s Settings app, find NextBell, and allow it there.',
};

/** `permissions` is read again on return from the phone's settings, and is null until a read succeeds. */
export function usePermissions() {
  const { services } = useContainer();
  const { locationSource, notifier, appLauncher } = services;
  const { runSave } = useSaveAction(REQUEST_FAILURE);
  const {
    status,
    value: permissions,
    reloadValue,
  } = useAsyncValue(
    useCallback(
      async () => describePermissions(await locationSource.getAccess(), await notifier.getPermission()),
      [locationSource, notifier],
    ),
  );

  function takeNextStep(kind: PermissionKind): Promise<void> {
    if (kind === 'location') return resolveLocationProblem(services);
    if (permissions?.[kind].canPrompt === false) return appLauncher.openAppSettings();
    return kind === 'notifications'
      ? notifier.requestPermission()
      : locationSource.requestBackgroundPermission();
  }

  /** Resolves to whether the permission is granted afterward. */
  async function resolvePermission(kind: PermissionKind): Promise<boolean> {
    await runSave(() => takeNextStep(kind));
    return (await reloadValue())?.[kind].isGranted ?? false;
  }

  return { status, permissions, reloadPermissions: reloadValue, resolvePermission };
}
