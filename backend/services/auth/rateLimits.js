import ipaddr from 'ipaddr.js';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitError } from './attemptCounts.js';
import { createCredentials } from './credentials.js';

// A provider gives one customer a /56 subnet.
const IPV6_PREFIX_BYTES = 7;

/** The key under which the network address `ip` is counted. */
export function getAddressKey(ip) {
  // Some proxies append the client's port.
  const address = String(ip).replace(/^\[(.*)\]:\d+$|^([\d.]+):\d+$/, '$1$2');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join()
    : 'unknown';
}

/**
 * Fixed-window limits that all server processes share. A `limit` is `{ subject, maxCount,
 * windowMs }`, where `subject` is unique and names what is counted. Keys are stored as HMACs.
 */
export function createRateLimitService({ models, config }) {
  const { hashLimitKey } = createCredentials(config.appSecret);
  const limiters = {};

  /**
   * Counts one use of `limit` under `key`, and throws `rate_limited` beyond `maxCount`.
   * Resolves to `refund()`, which takes the use back.
   */
  async function consumeLimit({ subject, maxCount, windowMs }, key) {
    const limiter = (limiters[subject] ??= models.createRateLimiter({
      points: maxCount,
      duration: windowMs / 1000,
    }));
    const hash = hashLimitKey(subject, key);
    await limiter.consume(hash).catch(rejection => {
      throw rejection instanceof RateLimiterRes
        ? createRateLimitError(subject, rejection.msBeforeNext)
        : rejection;
    });
    return () => limiter.reward(hash);
  }

  return { consumeLimit };
}
