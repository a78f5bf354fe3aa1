import { hasFailed } from '../services/queue/queueOrder.js';
import { createEmptyRecords } from '../services/storage/cacheChunks.js';
import { adoptFormerWork } from '../services/storage/formerAccounts.js';
import { createWorkspace } from '../services/sync/workspace.js';

export const NO_WORKSPACE = {
  workspace: null,
  records: createEmptyRecords(),
  queueItems: [],
  hasWorkingSet: false,
  lastSyncAt: null,
  publicUrl: null,
  syncError: null,
  isRemoved: false,
};

const isActive = ({ status }) => status === 'active';

/** The signed-in user's projects and their workspaces. `actions` go into the store. */
export function createProjectSlice({
  set,
  get,
  platform,
  getServerStorage,
  getUserStorage,
  onSyncError,
}) {
  const backgroundWorkspaces = new Set();
  let isAccountUnsaved = false;

  const buildWorkspace = (projectId, onChange) =>
    createWorkspace({
      platform,
      projectId,
      onChange,
      clock: get().clock,
      storage: getUserStorage().getScope(projectId),
      serverUrl: get().settings.serverUrl,
      accessToken: get().session.accessToken,
      userId: get().session.user.id,
    });

  /** Returns a function that returns whether the current session is still open. */
  function watchSession() {
    const { accessToken } = get().session;
    return () => get().session?.accessToken === accessToken;
  }

  /** Lists `{ projectId, project, items }` for each project in which the user has queue items. */
  async function listStoredQueues() {
    const userStorage = getUserStorage();
    const paths = await userStorage.listKeyPaths();
    const projectIds = new Set(
      paths.filter(path => path[1] === 'queue').map(([id]) => id),
    );
    return Promise.all(
      Array.from(projectIds, async projectId => {
        const storage = userStorage.getScope(projectId);
        const items = await storage.getScope('queue').readAll();
        const project = await storage.read('project');
        return { projectId, project, items: [...items.values()] };
      }),
    );
  }

  async function sendOtherQueues() {
    const isSessionOpen = watchSession();
    for (const { projectId, items } of await listStoredQueues()) {
      if (
        isSessionOpen() &&
        projectId !== get().workspace?.projectId &&
        !items.every(item => hasFailed(item) || item.status === 'escalated')
      ) {
        const workspace = buildWorkspace(projectId, () => {});
        backgroundWorkspaces.add(workspace);
        try {
          await workspace.load();
          await workspace.synchronize();
        } finally {
          workspace.close();
          backgroundWorkspaces.delete(workspace);
        }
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
      if (isAccountUnsaved) {
        // Without it the project would not open offline. The next change tries again.
        saveAccount().catch(() => {});
      }
      set(state);
      if (state.syncError) {
        onSyncError(state.syncError);
      }
    });
    const isOpen = () => get().workspace === workspace;
    set({ workspace });
    try {
      await workspace.load();
    } catch (syncError) {
      workspace.close();
      if (isOpen()) {
        set({ ...NO_WORKSPACE, syncError });
      }
      throw syncError;
    }
    if (isOpen() && platform.connectSocket) {
      workspace.start();
    }
  }

  async function saveAccount() {
    const { projects, projectId } = get();
    isAccountUnsaved = false;
    try {
      await getUserStorage().write({ account: { projects, projectId } });
    } catch (error) {
      isAccountUnsaved = true;
      throw error;
    }
  }

  async function selectProject(projectId) {
    const { workspace, isRemoved } = get();
    set({ projectId });
    await Promise.all([
      // The user has now seen what the removal left unsent.
      isRemoved && workspace.storage.remove(['project']),
      saveAccount(),
      openWorkspace(),
    ]);
  }

  /** The projects that `listed` lacks, but whose removal the user has yet to see: the open one, and those with a queue. */
  function listUnreportedProjects(listed, queues) {
    const { workspace, projects, projectId, isRemoved } = get();
    return [
      ...(workspace && !isRemoved
        ? projects.filter(({ id }) => id === projectId)
        : []),
      ...queues
        .filter(({ project }) => project && project.id !== workspace?.projectId)
        .map(({ project }) => ({ ...project, status: 'active', roles: [] })),
    ].filter(({ id }) => !listed.some(project => project.id === id));
  }

  async function adoptWork(listed) {
    const isSessionOpen = watchSession();
    const options = {
      serverStorage: getServerStorage(),
      api: get().getApi(),
      user: get().session.user,
      projectIds: listed.filter(isActive).map(({ id }) => id),
    };
    const projectIds = await platform.coordinator.runExclusive('adoption', () =>
      adoptFormerWork(options),
    );
    if (isSessionOpen() && projectIds.includes(get().workspace?.projectId)) {
      await openWorkspace();
    }
  }

  async function applyProjectList(listed, queues) {
    const { workspace, projects, projectId, isRemoved } = get();
    const userStorage = getUserStorage();
    const unreported = listUnreportedProjects(listed, queues);
    const kept = [...listed, ...unreported];
    set({ projects: kept });
    const current = listed.find(({ id }) => id === projectId);
    if (workspace && !isRemoved && current?.status !== 'pending') {
      await saveAccount();
    } else {
      const next =
        unreported[0] ?? current ?? listed.find(isActive) ?? listed[0];
      set({ isOnline: true });
      await selectProject(next?.id ?? null);
    }
    for (const { id } of projects?.filter(isActive) ?? []) {
      if (!kept.some(each => each.id === id && isActive(each))) {
        await userStorage.getScope(id, 'cache').clear();
      }
    }
  }

  return {
    openWorkspace,
    sendOtherQueues,
    closeWorkspaces: () =>
      [get().workspace, ...backgroundWorkspaces].forEach(each => each?.close()),

    actions: {
      selectProject,

      /** Reloads the user's projects, and opens one if none is open. */
      async refreshProjects() {
        const isSessionOpen = watchSession();
        try {
          const [{ data }, queues] = await Promise.all([
            get().getApi().get('/projects'),
            listStoredQueues(),
          ]);
          if (isSessionOpen()) {
            await adoptWork(data);
          }
          if (isSessionOpen()) {
            await applyProjectList(data, queues);
          }
        } catch (error) {
          if (isSessionOpen()) {
            set({ syncError: error, isOnline: error.code !== 'offline' });
            await onSyncError(error);
          }
        }
      },

      /** Lists the user's queue items in every project. */
      listAllQueueItems: async () =>
        (await listStoredQueues()).flatMap(({ items }) => items),
    },
  };
}
