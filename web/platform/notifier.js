// setTimeout runs its callback immediately for a delay above this value.
const MAX_DELAY_MS = 2 ** 31 - 1;

const cancelTimers = timers =>
  timers.forEach(({ timerId }) => clearTimeout(timerId));

/** Desktop notifications, for as long as the page is open. */
export function createNotifier() {
  const listeners = new Set();
  const notificationsById = new Map();
  let timers = [];

  async function showNotification({ id, title, body, data }) {
    if (window.Notification?.permission !== 'granted') {
      return;
    }
    // The browser shows one notification for a `tag`, however many tabs create it.
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      listeners.forEach(listener => listener(data));
    });
    notificationsById.set(id, notification);
  }

  async function replaceScheduled(notifications) {
    // A timer with a past `timestamp` is throttled, as in a hidden tab, so it is not cleared.
    cancelTimers(timers.filter(({ timestamp }) => timestamp > Date.now()));
    timers = notifications
      .filter(({ timestamp }) => timestamp - Date.now() <= MAX_DELAY_MS)
      .map(({ timestamp, ...notification }) => ({
        timestamp,
        timerId: setTimeout(
          showNotification,
          timestamp - Date.now(),
          notification,
        ),
      }));
  }

  return {
    show: showNotification,
    replaceScheduled,
    async clear() {
      cancelTimers(timers);
      notificationsById.forEach(notification => notification.close());
      notificationsById.clear();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
