import { DomainError } from '@estatecrew/domain/core/errors.js';
import { isAccurate } from '@estatecrew/domain/patrol/rules.js';

const FIX_TIMEOUT_MS = 20_000;

/**
 * Resolves to the first fix that satisfies `isAccurate`. A receiver reports `location_unavailable`
 * until it has acquired satellites, so only `location_denied` rejects before the timeout.
 */
export async function readAccurateFix(locationProvider) {
  let timeoutCode = 'location_unavailable';
  let stopWatch;
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(
        () =>
          reject(
            new DomainError(
              timeoutCode,
              `no accurate fix arrived in ${FIX_TIMEOUT_MS} ms`,
            ),
          ),
        FIX_TIMEOUT_MS,
      );
      stopWatch = locationProvider.watchPosition({
        onFix(fix) {
          if (isAccurate(fix)) {
            resolve(fix);
          } else {
            timeoutCode = 'location_inaccurate';
          }
        },
        onError: error => error.code === 'location_denied' && reject(error),
      });
    });
  } finally {
    clearTimeout(timer);
    stopWatch?.();
  }
}
