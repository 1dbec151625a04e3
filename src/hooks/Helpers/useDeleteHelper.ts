import { requestConfirmation, showMessage } from '../../stores/dialogStore';
import type { Helper } from '../../types/records';
import { useHelpers } from '../useAppData';
import { useContainer } from '../useContainer';
import { useSaveAction } from '../useSaveAction';

const DELETE_FAILURE = { title: 'The helper was not deleted', message: 'Nothing has changed. Try again.' };

/** Returns a function that asks first, and resolves to whether the helper was deleted. */
export function useDeleteHelper() {
  const container = useContainer();
  const helpers = useHelpers();
  const { runSave } = useSaveAction(DELETE_FAILURE);

  return async function deleteHelper({ id, name, isPrimary }: Helper): Promise<boolean> {
    const nextHelper = helpers.find((helper) => helper.id !== id);
    if (!nextHelper) {
      showMessage({
        title: `${name} is the only helper`,
        message: 'The rider needs someone to call. Add another helper before you delete this one.',
      });
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: isPrimary
        ? `${nextHelper.name} will be the main helper.`
        : `${name} will no longer be in Help.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep helper',
      isDestructive: true,
    });
    return isConfirmed && runSave(() => container.helpers.deleteHelper(id));
  };
}
