import { create } from 'zustand';

/** The entry of the open CloseSheet. The sheet outlives its card, which a colleague's closing removes. */
export const useCloseSheetStore = create(() => ({ entry: null }));

export const openCloseSheet = entry => useCloseSheetStore.setState({ entry });

export const dismissCloseSheet = () =>
  useCloseSheetStore.setState({ entry: null });
