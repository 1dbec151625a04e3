import { LOCATION_PROBLEMS } from '../../constants/locationProblems';
import { getLocationProblem } from '../Location/locationAccess';
import type { LocationAccess, PermissionStatus } from '../../types/services';

export type PermissionKind = 'location' | 'backgroundLocation' | 'notifications';

export type PermissionState = {
  isGranted: boolean;
  /** Whether the next step is a system prompt, and not the phone's settings. */
  canPrompt: boolean;
  statusText: string;
  /** Null when there is no next step. */
  actionLabel: string | null;
};

const GRANTED = { isGranted: true, canPrompt: false, statusText: 'Allowed', actionLabel: null };

function describeStatus(status: PermissionStatus, promptLabel: string): PermissionState {
  if (status === 'granted') return GRANTED;
  const canPrompt = status !== 'blocked';
  return {
    isGranted: false,
    canPrompt,
    statusText: 'Not allowed',
    actionLabel: canPrompt ? promptLabel : 'Open Settings',
  };
}

function describeLocation(access: LocationAccess): PermissionState {
  const problem = getLocationProblem(access);
  if (problem === null) return GRANTED;
  const { title, actionLabel } = LOCATION_PROBLEMS[problem];
  if (problem === 'locationDenied') return describeStatus(access.foreground, actionLabel);
  return { isGranted: false, canPrompt: false, statusText: title, actionLabel };
}

/** Reduces each permission to its status and one next step. */
export function describePermissions(
  access: LocationAccess,
  notificationStatus: PermissionStatus,
): Record<PermissionKind, PermissionState> {
  return {
    location: describeLocation(access),
    backgroundLocation:
      access.foreground === 'granted'
        ? describeStatus(access.background, 'Allow always')
        : { isGranted: false, canPrompt: false, statusText: 'Allow location first', actionLabel: null },
    notifications: describeStatus(notificationStatus, 'Allow notifications'),
  };
}
