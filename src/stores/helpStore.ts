import { create } from 'zustand';

export const useHelpStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openHelp(): void {
  useHelpStore.setState({ isOpen: true });
}

export function closeHelp(): void {
  useHelpStore.setState({ isOpen: false });
}
