import { create } from 'zustand';

export const useSearchDialogStore = create(() => ({ isOpen: false }));

export const openSearchDialog = () =>
  useSearchDialogStore.setState({ isOpen: true });

export const closeSearchDialog = () =>
  useSearchDialogStore.setState({ isOpen: false });
