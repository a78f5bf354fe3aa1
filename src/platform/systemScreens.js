import { create } from 'zustand';

/** The number of system screens that are open: the camera, a picker or the share sheet. */
export const useSystemScreenCount = create(() => 0);

/** Wraps `openScreen`, whose promise settles when its system screen closes. */
export const trackSystemScreen =
  openScreen =>
  async (...parameters) => {
    useSystemScreenCount.setState(count => count + 1);
    try {
      return await openScreen(...parameters);
    } finally {
      useSystemScreenCount.setState(count => count - 1);
    }
  };
