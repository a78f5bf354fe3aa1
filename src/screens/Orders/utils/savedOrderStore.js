import { create } from 'zustand';

export const useSavedOrderStore = create(() => ({ orderId: null }));

/** Shows the number of the order `orderId` as soon as it has one. Null hides it. */
export const showOrderNumber = orderId =>
  useSavedOrderStore.setState({ orderId });
