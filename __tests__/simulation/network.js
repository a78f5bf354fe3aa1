import axios from 'axios';
import {
  buildErrorResponse,
  buildPortalResponse,
  dropResponse,
  dropRequest,
} from '../support/networkFaults.js';

const FAULT_PROBABILITY = 0.25;
const sendRequest = axios.getAdapter('http');

const NETWORK_FAULTS = {
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  duplicateRequest: async send => {
    const [first, second] = await Promise.allSettled([send(), send()]);
    return second.value ?? first.value ?? dropRequest();
  },
  // The phone times out, and the request reaches the server in a later round.
  delayedRequest(send, { delayedRequests }) {
    delayedRequests.push(send);
    return dropRequest();
  },
  // The response is overtaken by that of a later request.
  async delayedResponse(send, { cluster }) {
    const response = await send();
    await axios.get(`${cluster.server.url}/health`, { proxy: false });
    return response;
  },
  serverErrorBeforeWrite: () => buildErrorResponse(503, 'unavailable'),
  serverErrorAfterWrite: send =>
    send().then(() => buildErrorResponse(500, 'internal_error')),
  rateLimit: () =>
    buildErrorResponse(429, 'rate_limited', { 'retry-after': '30' }),
  captivePortal: (_send, _world, random) =>
    buildPortalResponse(random.pickItem([200, 302, 401, 403, 511])),
};

/** Returns the `intercept` of `user`'s phone, which spreads requests over the servers and injects faults. */
export const createFaultyNetwork = (world, user, random) => async config => {
  const urls = world.cluster.listUrls;
  let serverIndex = random.drawInteger(0, 1);
  async function forwardRequest() {
    const baseURL = urls()[serverIndex++ % 2];
    const response = await sendRequest({
      ...config,
      baseURL,
      // Compression would only add CPU time.
      headers: { ...config.headers, 'Accept-Encoding': 'identity' },
      proxy: false,
      maxRedirects: 0,
    });
    await world.observeResponse(config, response);
    return response;
  }
  if (world.isHealthy || !random.drawBoolean(FAULT_PROBABILITY)) {
    return forwardRequest();
  }
  const name = random.pickItem(Object.keys(NETWORK_FAULTS));
  world.logEvent('faults', name, user, `${config.method} ${config.url}`);
  return NETWORK_FAULTS[name](forwardRequest, world, random);
};
