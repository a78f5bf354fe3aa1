import { getElapsedMs, DAY_MS } from '@estatecrew/domain/core/time.js';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../services/apiClient.js';
import { createEmptyRecords } from '../services/recordCache.js';
import { createJsonStorage, migrateStorage } from '../services/storage.js';
import { createWorkspace } from '../services/workspace.js';

const MAX_OFFLINE_MS = 30 * DAY_MS;

const NO_WORKSPACE = {
  workspace: null,
  records: createEmptyRecords(),
  queueItems: [],
  hasWorkingSet: false,
  lastSyncAt: null,
  syncError: null,
  isRemoved: false,
};
// `projects` is null until the server has listed them once.
const NO_SESSION = {
  ...NO_WORKSPACE,
  session: null,
  projects: null,
  projectId: null,
};

/** The app's state: the device's settings, the session, and the open project's workspace. */
export function createAppStore(platform) {
  const { tokenStore, httpAdapter } = platform;
  const rootStorage = createJsonStorage(platform.storage);

  return createStore((set, get) => {
    const getUserStorage = () =>
      rootStorage.getScope(get().settings.serverUrl, get().session.user.id);

    const buildWorkspace = (projectId, onChange) =>
      createWorkspace({
        platform,
        projectId,
        onChange,
        storage: getUserStorage().getScope(projectId),
        serverUrl: get().settings.serverUrl,
        accessToken: get().session.accessToken,
        userId: get().session.user.id,
      });

    async function listStoredProjectIds(
      scopeName,
      userStorage = getUserStorage(),
    ) {
      const paths = await userStorage.listKeyPaths();
      return [
        ...new Set(
          paths
            .filter(path => path[1] === scopeName)
            .map(([projectId]) => projectId),
        ),
      ];
    }

    /** Leaves the session. The queue and drafts stay for their owner. */
    async function endSession(isSessionExpired) {
      const userStorage = getUserStorage();
      get().workspace?.close();
      set({ ...NO_SESSION, isSessionExpired });
      await tokenStore.clear();
      if (!isSessionExpired) {
        await userStorage.remove(['account']);
        for (const projectId of await listStoredProjectIds(
          'cache',
          userStorage,
        )) {
          await userStorage.getScope(projectId, 'cache').clear();
        }
      }
    }

    async function expireSessionOn(error) {
      if (error?.status === 401 && get().session) {
        await endSession(true);
      }
    }

    /** Locks the cache after MAX_OFFLINE_MS without the server. Returns whether it did. */
    async function lockIfOutOfContact() {
      const { workspace, lastSyncAt, session } = get();
      const isOutOfContact =
        Boolean(lastSyncAt) &&
        [lastSyncAt, session.signedInAt].every(
          at => getElapsedMs(at, workspace.getNow()) > MAX_OFFLINE_MS,
        );
      if (isOutOfContact) {
        await endSession(true);
      }
      return isOutOfContact;
    }

    async function sendOtherQueues() {
      const { session } = get();
      for (const projectId of await listStoredProjectIds('queue')) {
        if (
          get().session === session &&
          projectId !== get().workspace?.projectId
        ) {
          const workspace = buildWorkspace(
            projectId,
            () => get().session !== session && workspace.close(),
          );
          await workspace
            .load()
            .then(workspace.synchronize)
            .finally(workspace.close);
        }
      }
    }

    async function openWorkspace() {
      const { projects, projectId, workspace: previous } = get();
      previous?.close();
      set(NO_WORKSPACE);
      if (projects?.find(({ id }) => id === projectId)?.status !== 'active') {
        return;
      }
      const workspace = buildWorkspace(projectId, state => {
        set(state);
        expireSessionOn(state.syncError);
      });
      set({ workspace });
      await workspace.load();
      if (
        get().workspace === workspace &&
        !(await lockIfOutOfContact()) &&
        platform.connectSocket
      ) {
        workspace.start();
      }
    }

    const saveAccount = () =>
      getUserStorage().write({
        account: { projects: get().projects, projectId: get().projectId },
      });

    async function openSession(session) {
      set({ session, isSessionExpired: false });
      set({
        projects: null,
        projectId: null,
        ...(await getUserStorage().read('account')),
      });
      await openWorkspace();
    }

    return {
      ...NO_SESSION,
      isStarted: false,
      startError: null,
      isSessionExpired: false,
      isOnline: true,
      settings: { serverUrl: platform.serverUrl, language: null },

      /** Opens the stored session from the cache, without the network. */
      start: () =>
        platform.coordinator.runExclusive('start', async () => {
          if (get().isStarted) {
            return;
          }
          try {
            await migrateStorage(rootStorage);
            const [settings, session] = await Promise.all([
              rootStorage.read('settings'),
              tokenStore.read(),
            ]);
            set({ settings: { ...get().settings, ...settings } });
            if (session) {
              await openSession(session);
            }
            set({ isStarted: true, startError: null });
          } catch (startError) {
            get().workspace?.close();
            set({ startError });
          }
        }),

      /** A client for the routes outside a project. */
      getApi: () =>
        createApiClient({
          serverUrl: get().settings.serverUrl,
          httpAdapter,
          accessToken: get().session?.accessToken,
        }),

      async saveSettings(changes) {
        await rootStorage.write({
          settings: { ...(await rootStorage.read('settings')), ...changes },
        });
        set({ settings: { ...get().settings, ...changes } });
      },

      async signIn({ accessToken, user }) {
        const session = {
          accessToken,
          user,
          signedInAt: new Date(
            (platform.getDeviceTime ?? Date.now)(),
          ).toISOString(),
        };
        await tokenStore.write(session);
        await openSession(session);
        await get().refreshProjects();
      },

      async setUser(user) {
        const session = { ...get().session, user };
        await tokenStore.write(session);
        set({ session });
      },

      async signOut() {
        // Offline, the token cannot be revoked, and expires by itself.
        get()
          .getApi()
          .post('/auth/sign-out')
          .catch(() => {});
        await endSession(false);
      },

      /** Reloads the user's projects, and opens one if none is open. */
      async refreshProjects() {
        const { accessToken } = get().session;
        try {
          const { data } = await get().getApi().get('/projects');
          const { session, workspace, projects, projectId, isRemoved } = get();
          if (session?.accessToken !== accessToken) {
            return;
          }
          if (workspace && !isRemoved) {
            // The open project stays listed until its own sync has sent the queue and reported the removal.
            const unlisted = projects.filter(
              ({ id }) =>
                id === projectId && !data.some(project => project.id === id),
            );
            set({ projects: [...data, ...unlisted] });
            await saveAccount();
          } else {
            set({ projects: data, isOnline: true });
            const next =
              data.find(({ id }) => id === projectId) ??
              data.find(({ status }) => status === 'active') ??
              data[0];
            await get().selectProject(next?.id ?? null);
          }
        } catch (error) {
          if (get().session?.accessToken === accessToken) {
            set({ syncError: error, isOnline: error.code !== 'offline' });
            await expireSessionOn(error);
          }
        }
      },

      async selectProject(projectId) {
        set({ projectId });
        await Promise.all([saveAccount(), openWorkspace()]);
      },

      /** Syncs the open project, and sends what is queued for the user's other projects. */
      async synchronize() {
        if (!get().session || (await lockIfOutOfContact())) {
          return;
        }
        await get().workspace?.synchronize();
        if (get().session && !get().isRemoved) {
          await get().refreshProjects();
        }
        if (get().session) {
          await sendOtherQueues().catch(syncError => set({ syncError }));
        }
      },

      /** Lists the user's queue items in every project. */
      async listAllQueueItems() {
        const projectIds = await listStoredProjectIds('queue');
        const queues = await Promise.all(
          projectIds.map(id =>
            getUserStorage().getScope(id, 'queue').readAll(),
          ),
        );
        return queues.flatMap(items => [...items.values()]);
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
