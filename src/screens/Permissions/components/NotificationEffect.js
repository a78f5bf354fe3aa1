import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getRecordScreen } from '../../../utils/screenRegistry.js';
import {
  AreaContext,
  useContributions,
} from '../../../hooks/useContributions.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import {
  useAppStore,
  usePlatform,
  useStoreApi,
} from '../../../store/context.js';
import { updateNotifications } from '../../../store/notifications.js';

// Keeps the work off the tap that changed the records.
const UPDATE_DELAY_MS = 300;

// A tap outlives this component, which unmounts while another project opens.
const useTapStore = create(() => ({ tap: null }));

export default function NotificationEffect() {
  const platform = usePlatform();
  const store = useStoreApi();
  const areas = useContext(AreaContext);
  const screens = useContributions('screens');
  const openProjectId = useAppStore(
    state => state.hasWorkingSet && state.workspace?.projectId,
  );
  const tap = useTapStore(state => state.tap);

  useEffect(() => {
    let timer = null;
    function refreshNotifications() {
      clearTimeout(timer);
      timer = null;
      updateNotifications(platform, store, areas);
    }
    const unsubscribe = store.subscribe(() => {
      // Android stops timers in the background, where the socket still delivers changes.
      if (AppState.currentState === 'background') {
        refreshNotifications();
      } else {
        timer ??= setTimeout(refreshNotifications, UPDATE_DELAY_MS);
      }
    });
    const subscription = AppState.addEventListener(
      'change',
      refreshNotifications,
    );
    refreshNotifications();
    return () => {
      unsubscribe();
      subscription.remove();
      refreshNotifications();
    };
  }, [platform, store, areas]);

  useEffect(
    () =>
      platform.notifier.subscribe(data => {
        const { projects, projectId, selectProject } = store.getState();
        if (
          projects.some(
            ({ id, status }) => id === data.projectId && status === 'active',
          )
        ) {
          useTapStore.setState({ tap: data });
          if (data.projectId !== projectId) {
            selectProject(data.projectId);
          }
        }
      }),
    [platform, store],
  );

  useEffect(() => {
    if (tap && tap.projectId === openProjectId) {
      useTapStore.setState({ tap: null });
      if (screens.some(({ name }) => name === getRecordScreen(tap.entity))) {
        openRecord(tap.entity, tap.recordId);
      } else {
        openScreen('Reminders');
      }
    }
  }, [tap, openProjectId, screens]);

  return null;
}
