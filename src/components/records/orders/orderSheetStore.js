import { create } from 'zustand';

// The open sheet is kept outside the list, whose rows are recycled and follow live updates.
export const useOrderSheetStore = create(() => ({ sheet: null }));

/** `name` is 'menu' or an action's name. */
export const openOrderSheet = (name, seenOrder) =>
  useOrderSheetStore.setState({ sheet: { name, seenOrder } });

export const closeOrderSheet = () =>
  useOrderSheetStore.setState({ sheet: null });
