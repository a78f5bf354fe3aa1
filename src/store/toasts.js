import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

export const showToast = (text, tone = 'green') =>
  useToastStore.setState({ toast: { text, tone } });
