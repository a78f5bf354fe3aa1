import { getAddressKey } from '../services/auth/rateLimits.js';

/** Counts the request against `limit` for its network address, separately for each `getScope(request)`. */
export const limitAddress =
  (limit, getScope = () => '') =>
  async (request, _response, next) => {
    await request.services.rateLimits.consumeLimit(
      limit,
      `${getAddressKey(request.ip)}:${getScope(request)}`,
    );
    next();
  };
