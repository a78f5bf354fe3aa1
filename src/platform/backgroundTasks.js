import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const finishTask = taskId => BackgroundFetch.finish(taskId);

export const backgroundTasks = {
  /** Must be called while the bundle loads, because a headless start renders no screen. */
  async register(task) {
    const runTask = taskId => task().finally(() => finishTask(taskId));
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    // iOS rejects when the user has turned off Background App Refresh. The app then syncs only while open.
    await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask).catch(
      () => {},
    );
  },
};
