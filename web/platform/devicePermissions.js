const STATUS_BY_STATE = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'undetermined',
  default: 'undetermined',
};

// Safari on iOS has no Notification API, and Chrome on Android offers it only to service workers.
const canCreateNotifications =
  window.Notification && !navigator.userAgent.includes('Android');

const queryStatus = async name =>
  STATUS_BY_STATE[(await navigator.permissions.query({ name })).state];

const PERMISSIONS = {
  // A browser reports no position to a page in the background.
  location: {
    async check() {
      const status = await queryStatus('geolocation');
      return status === 'granted' ? 'while-using' : status;
    },
    // `timeout` starts when the prompt closes. With 0, Chromium times out without prompting.
    request: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('while-using'),
          error =>
            resolve(
              error.code === error.PERMISSION_DENIED
                ? 'blocked'
                : 'while-using',
            ),
          { maximumAge: Infinity, timeout: 500 },
        ),
      ),
  },
  camera: {
    check: () => queryStatus('camera'),
    request: () =>
      navigator.mediaDevices.getUserMedia({ video: true }).then(
        stream => {
          stream.getTracks().forEach(track => track.stop());
          return 'granted';
        },
        error => (error.name === 'NotAllowedError' ? 'blocked' : 'unavailable'),
      ),
  },
  notifications: canCreateNotifications && {
    check: () => STATUS_BY_STATE[Notification.permission],
    request: async () =>
      STATUS_BY_STATE[await Notification.requestPermission()],
  },
};

export const devicePermissions = {
  check: async name => PERMISSIONS[name]?.check?.() ?? 'unavailable',
  request: async name => PERMISSIONS[name]?.request?.() ?? 'unavailable',
};
