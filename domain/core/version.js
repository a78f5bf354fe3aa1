/**
 * The app sends it as `X-App-Version`, and the server rejects a lower one with `app_outdated`.
 * Raise it in each release that changes records or commands.
 */
export const APP_VERSION = 3;
