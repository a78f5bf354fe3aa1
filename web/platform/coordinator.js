/** Coordinates the tabs that share this browser's storage. */
export function createTabCoordinator() {
  const channel = new BroadcastChannel('estatecrew');
  return {
    // The caller continues in the task in which `work` ends. The lock's own promise settles a task later.
    runExclusive: (name, work) =>
      new Promise((resolve, reject) =>
        navigator.locks
          .request(name, async () => resolve(await work()))
          .catch(reject),
      ),
    notifyOthers: topic => channel.postMessage(topic),
    subscribe(topic, listener) {
      const handleMessage = event => event.data === topic && listener();
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
