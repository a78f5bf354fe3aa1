/** Coordinates the tabs that share this browser's storage. */
export function createTabCoordinator() {
  const channel = new BroadcastChannel('estatecrew');
  return {
    runExclusive: (name, work) => navigator.locks.request(name, () => work()),
    notifyOthers: topic => channel.postMessage(topic),
    subscribe(topic, listener) {
      const handleMessage = event => event.data === topic && listener();
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
