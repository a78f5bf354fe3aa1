import { parse, v5 } from 'uuid';

const NAMESPACE = parse('5d0c7c3e-4b1a-4f6e-9a57-3f2f8e6b1c90');
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const isUuid = value =>
  typeof value === 'string' && UUID_PATTERN.test(value);

/** Derives a UUID that is the same for the same `parts` on every host. */
export const deriveId = (...parts) => v5(parts.join(':'), NAMESPACE);

/** Whether the UUID `id` has the version that `deriveId` gives. */
export const isDerivedId = id => id[14] === '5';

/** The id of a record that exists once for the record `id`: the same UUID with version 8. It needs no hash. */
export const getCompanionId = id => `${id.slice(0, 14)}8${id.slice(15)}`;

/**
 * Returns a function that gives ascending ids with the first 96 bits of `baseId`.
 * In a bulk insert they need no hash each, and fill adjacent index pages.
 */
export function createIdSequence(baseId) {
  let index = 0;
  return () => baseId.slice(0, 28) + (index++).toString(16).padStart(8, '0');
}
