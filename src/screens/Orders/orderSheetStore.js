import { create } from 'zustand';

// The open sheet is kept outside the list, whose rows are recycled and follow live updates.
export const useOrderSheetStore = create(() => ({ sheet: null }));

/** `name` is 'menu' or an action's name. `queueItem` is a refused event to edit and resend. */
export const openOrderSheet = (name, seenOrder, queueItem) =>
  useOrderSheetStore.setState({ sheet: { name, seenOrder, queueItem } });

export const closeOrderSheet = () =>
  useOrderSheetStore.setState({ sheet: null });
