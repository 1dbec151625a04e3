import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types/services';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
