import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { rateLimit } from 'express-rate-limit';
import { createRateLimitError } from './attemptCounts.js';

// Ten requests for each of 100 staff behind one office router.
export const MAX_REQUESTS_PER_ADDRESS = 1000;

const createLimit = () =>
  rateLimit({
    windowMs: 10 * MINUTE_MS,
    limit: MAX_REQUESTS_PER_ADDRESS,
    legacyHeaders: false,
    // TRUST_PROXY decides which forwarding headers count; any client may send them.
    validate: false,
    handler: (request, _response, next) =>
      next(
        createRateLimitError(
          'requests from this address',
          request.rateLimit.resetTime - Date.now(),
        ),
      ),
  });

/** Middleware that limits the requests of one network address, in this process. */
export const createAddressLimits = () => ({
  sendPasscode: createLimit(),
  verifyPasscode: createLimit(),
  joinProject: createLimit(),
});
