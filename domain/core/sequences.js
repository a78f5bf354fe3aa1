import { defineEntity } from './entity.js';
import { deriveId } from './ids.js';

export const counters = defineEntity({
  name: 'counters',
  isSynced: false,
  getAudience: () => [],
});

/**
 * Takes the next value of the project's gapless sequence `name`, padded to
 * `width` digits. Only the server numbers records: in the app this returns null.
 */
export function* takeSerial({ records, epoch }, name, width) {
  if (!epoch) {
    return null;
  }
  const id = deriveId('counter', name);
  const counter = yield* records.get('counters', id);
  const { value } = counter
    ? records.update('counters', counter, { value: counter.value + 1 })
    : records.insert('counters', { id, name, value: 1 });
  return String(value).padStart(width, '0');
}
