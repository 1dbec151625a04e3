import { requestConfirmation } from '../../stores/dialogStore';
import { formatCount } from '../../utils/formatCount';
import { useContainer } from '../useContainer';
import { useSaveAction } from '../useSaveAction';

const DELETE_FAILURE = {
  title: 'That was not deleted',
  message: 'Try again. If this keeps happening, restart the phone.',
};

/** Returns a function that asks, deletes the given ride logs, and then calls `onDeleted`. */
export function useRideDeletion(onDeleted: () => void): (rideIds: string[] | 'all') => Promise<void> {
  const { rideLogs } = useContainer();
  const { runSave } = useSaveAction(DELETE_FAILURE);

  return async function confirmDeletion(rideIds) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${rideIds === 'all' ? 'all rides' : formatCount(rideIds.length, 'ride')}?`,
      message: 'Deleted rides leave the history and cannot be exported. Trips, helpers and settings stay.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    const deleteRides = () =>
      rideIds === 'all' ? rideLogs.deleteAllRideLogs() : rideLogs.deleteRideLogs(rideIds);
    if (isConfirmed && (await runSave(deleteRides))) onDeleted();
  };
}
