import { getAppStore } from './appStore.js';

/** Calls `listener` whenever the user signs out or is removed from the open project. */
export const subscribeToAccessLoss = (platform, listener) =>
  getAppStore(platform).subscribe((state, previous) => {
    if (
      (previous.session && !state.session) ||
      (state.isRemoved && !previous.isRemoved)
    ) {
      listener();
    }
  });
