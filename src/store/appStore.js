import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../services/api/apiClient.js';
import { removeAbandonedPhotos } from '../services/queue/photoCleanup.js';
import { createServerClock } from '../services/api/serverClock.js';
import { recordLogin } from '../services/storage/formerAccounts.js';
import {
  createJsonStorage,
  isCacheKey,
  migrateStorage,
} from '../services/storage/storage.js';
import { createProjectSlice, NO_WORKSPACE } from './projectSlice.js';

const SESSION_TOPIC = 'session';

// `projects` is null until the server has listed them once.
const NO_SESSION = {
  ...NO_WORKSPACE,
  session: null,
  clock: null,
  projects: null,
  projectId: null,
};

/** The app's state: the device's settings, the session, and the open project's workspace. */
export function createAppStore(platform) {
  const { tokenStore, httpAdapter, coordinator } = platform;
  const rootStorage = createJsonStorage(platform.storage);

  return createStore((set, get) => {
    const getServerStorage = () =>
      rootStorage.getScope(get().settings.serverUrl);
    const getUserStorage = (session = get().session) =>
      getServerStorage().getScope(session.user.id);

    const createApi = session =>
      createApiClient({
        serverUrl: get().settings.serverUrl,
        httpAdapter,
        accessToken: session?.accessToken,
      });

    const { openWorkspace, closeWorkspaces, sendOtherQueues, actions } =
      createProjectSlice({
        set,
        get,
        platform,
        getServerStorage,
        getUserStorage,
        onSyncError: handleSyncError,
      });

    /** Closes the session in memory. The queue and drafts stay for their owner. */
    function closeSession(isSessionExpired) {
      closeWorkspaces();
      set({ ...NO_SESSION, isSessionExpired });
    }

    /** Opens `session`, unless its cache is locked for lack of contact with the server. */
    async function openSession(session, { isConfirmed } = {}) {
      const userStorage = getUserStorage(session);
      const clock = createServerClock(platform, userStorage);
      const [account] = await Promise.all([
        userStorage.read('account'),
        clock.load(),
        // The app opens on full storage too. The next start repeats the write.
        recordLogin(userStorage, session.user).catch(() => {}),
      ]);
      if (isConfirmed) {
        await clock.recordContact();
      }
      closeSession(clock.isOutOfContact());
      if (!clock.isOutOfContact()) {
        set({ ...account, session, clock });
        await openWorkspace();
      }
    }

    /** Deletes every user's cache, except those under `keptPrefix`. */
    async function clearCaches(keptPrefix) {
      const keys = (await rootStorage.listKeys()).filter(isCacheKey);
      await rootStorage.remove(
        keys.filter(key => !keptPrefix || !key.startsWith(keptPrefix)),
      );
    }

    /** Deletes the stored session if it is still `session`: another tab may have replaced it. */
    async function deleteStoredSession({ accessToken }) {
      if ((await tokenStore.read())?.accessToken === accessToken) {
        await tokenStore.clear();
      }
    }

    async function handleSyncError({ status }) {
      const { session, clock } = get();
      if (status === 401 || clock.isOutOfContact()) {
        closeSession(true);
      }
      if (status === 401) {
        await deleteStoredSession(session).catch(syncError =>
          set({ syncError }),
        );
      }
    }

    // A wrong device clock can cause a lock, so the token is kept. After a real 30 days the server rejects it.
    async function unlockSession() {
      const session = await tokenStore.read();
      if (session) {
        const { status } = await createApi(session)
          .get('/projects')
          .catch(error => error);
        if (status === 401) {
          await deleteStoredSession(session);
        } else if (get().isSessionExpired) {
          await openSession(session, { isConfirmed: status === 200 });
        }
      }
    }

    async function followStoredSession() {
      const session = await tokenStore.read();
      if (!session) {
        closeSession(false);
        await clearCaches();
      } else if (session.accessToken === get().session?.accessToken) {
        set({ session });
      } else {
        await openSession(session);
        await get().synchronize();
      }
    }

    // Another browser tab has signed in or out.
    coordinator.subscribe(SESSION_TOPIC, () =>
      followStoredSession().catch(syncError => set({ syncError })),
    );

    async function storeSession(session) {
      await (session ? tokenStore.write(session) : tokenStore.clear());
      coordinator.notifyOthers(SESSION_TOPIC);
    }

    return {
      ...NO_SESSION,
      ...actions,
      hasSettings: false,
      isStarted: false,
      startError: null,
      isSessionExpired: false,
      isOnline: true,
      settings: { serverUrl: platform.serverUrl, language: null },

      /** Opens the stored session from the cache, without the network. */
      start: () =>
        coordinator.runExclusive('start', async () => {
          if (get().isStarted) {
            return;
          }
          try {
            await migrateStorage(rootStorage);
            const [settings, session] = await Promise.all([
              rootStorage.read('settings'),
              tokenStore.read(),
            ]);
            set({
              settings: { ...get().settings, ...settings },
              hasSettings: true,
            });
            if (session) {
              await openSession(session);
            }
            set({ isStarted: true, startError: null });
          } catch (startError) {
            set({ startError });
            return;
          }
          // The next start repeats a cleanup that fails.
          await removeAbandonedPhotos(platform, rootStorage).catch(() => {});
        }),

      /** A client for the routes outside a project. */
      getApi: () => createApi(get().session),

      async saveSettings(changes) {
        const { serverUrl = get().settings.serverUrl } = changes;
        if (serverUrl !== get().settings.serverUrl) {
          // The token of a locked session must not reach another server.
          await tokenStore.clear();
        }
        await rootStorage.write({
          settings: { ...(await rootStorage.read('settings')), ...changes },
        });
        set({ settings: { ...get().settings, ...changes } });
      },

      async signIn({ accessToken, user }) {
        const session = { accessToken, user };
        await clearCaches(getUserStorage(session).prefix);
        await storeSession(session);
        await openSession(session, { isConfirmed: true });
        await get().refreshProjects();
      },

      async setUser(user) {
        const session = { ...get().session, user };
        await storeSession(session);
        set({ session });
      },

      /** `erasesUserData` also deletes the queues and drafts, for an account that no longer exists. */
      async signOut({ erasesUserData } = {}) {
        const userStorage = getUserStorage();
        // Offline, the token cannot be revoked, and expires by itself.
        get()
          .getApi()
          .post('/auth/sign-out')
          .catch(() => {});
        closeSession(false);
        await storeSession(null);
        await clearCaches();
        if (erasesUserData) {
          await userStorage.clear();
        }
      },

      /** Syncs the open project, and sends what is queued for the user's other projects. */
      async synchronize() {
        try {
          if (get().isSessionExpired) {
            await unlockSession();
          }
          await get().workspace?.synchronize();
          if (get().session && !get().isRemoved) {
            await get().refreshProjects();
          }
          if (get().session) {
            await sendOtherQueues();
          }
        } catch (syncError) {
          set({ syncError });
        }
      },
    };
  });
}

const storesByPlatform = new WeakMap();

/** The one store of `platform`, which the screens and background tasks share. */
export function getAppStore(platform) {
  if (!storesByPlatform.has(platform)) {
    storesByPlatform.set(platform, createAppStore(platform));
  }
  return storesByPlatform.get(platform);
}
