import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { getAppStore } from './appStore.js';
import { selectMember, selectProject, selectPublicUrl } from './selectors.js';

export const PlatformContext = createContext(null);

/** The copy of the store that a screen reads. It is not updated while the screen is covered. */
export const ScreenStoreContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);

/** The store itself, for reading state inside an event handler without subscribing. */
export const useStoreApi = () => getAppStore(usePlatform());

export function useAppStore(selector) {
  const store = useStoreApi();
  return useStore(useContext(ScreenStoreContext) ?? store, selector);
}

export const useWorkspace = () => useAppStore(state => state.workspace);

export const useProject = () => useAppStore(selectProject);

export const usePublicUrl = () => useAppStore(selectPublicUrl);

/** The signed-in user's membership of the open project. */
export const useMember = () => useAppStore(selectMember);

/** The entity's records by id, with the user's queued commands applied. */
export const useRecordMap = entity =>
  useAppStore(state => state.records[entity]);

export const useRecord = (entity, id) =>
  useAppStore(state => state.records[entity].get(id));
