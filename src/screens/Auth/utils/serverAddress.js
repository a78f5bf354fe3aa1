import { createFieldError } from '@estatecrew/domain/core/errors.js';

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)(?:\/\S*)?$/;

/** Returns the origin in `text`, which may lack its scheme or be a link to a page of the console. */
export function parseServerAddress(text, { allowsHttp }) {
  const [, scheme = 'https', host] =
    text.normalize('NFKC').trim().toLowerCase().match(ADDRESS_PATTERN) ?? [];
  if (!host) {
    throw createFieldError('invalid_server', 'address', 'address has no host');
  }
  if (scheme === 'http' && !allowsHttp) {
    throw createFieldError(
      'https_required',
      'address',
      'the scheme of address must be https',
    );
  }
  return `${scheme}://${host}`;
}
