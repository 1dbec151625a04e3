import { create } from 'zustand';

type DialogContent = {
  title: string;
  message: string;
  confirmLabel: string;
  /** A dialog without it has one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Dialog = DialogContent & { resolve(isConfirmed: boolean): void };

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export function closeDialog(isConfirmed = false): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

export function requestConfirmation(content: DialogContent): Promise<boolean> {
  closeDialog();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...content, resolve } }));
}

export function showMessage(content: Pick<DialogContent, 'title' | 'message'>): void {
  void requestConfirmation({ ...content, confirmLabel: 'OK' });
}
