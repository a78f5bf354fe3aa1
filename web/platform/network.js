const EVENT_NAMES = ['online', 'offline'];

export const network = {
  subscribe(listener) {
    EVENT_NAMES.forEach(name => window.addEventListener(name, listener));
    return () =>
      EVENT_NAMES.forEach(name => window.removeEventListener(name, listener));
  },
};
