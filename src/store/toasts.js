import { create } from 'zustand';
import { callDueListeners } from './frameSubscription.js';

export const useToastStore = create(() => ({ toast: null }));

/** The records that the toast confirms are rendered with it. */
export function showToast(text, tone = 'green') {
  useToastStore.setState({ toast: { text, tone } });
  callDueListeners();
}
