import { DomainError } from '@estatecrew/domain/core/errors.js';
import { APP_VERSION } from '@estatecrew/domain/core/version.js';

/** Rejects an app that is older than this server. A request without `X-App-Version` is served. */
export function rejectOutdatedApp({ headers }, _response, next) {
  const appVersion = parseInt(headers['x-app-version'], 10);
  if (appVersion < APP_VERSION) {
    throw new DomainError(
      'app_outdated',
      `X-App-Version ${appVersion} is below ${APP_VERSION}`,
    );
  }
  next();
}
