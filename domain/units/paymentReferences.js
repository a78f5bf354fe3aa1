import { deriveId } from '../core/ids.js';

// No two look alike, and none is a vowel. Their count is prime, so the check
// character detects any one wrong character and any swap of two.
const ALPHABET = '2346789CDFHJKMNPQRTVWXY';
const DIGIT_COUNT = 4;
const BLOCK_SIZE = ALPHABET.length ** DIGIT_COUNT;
// Coprime with BLOCK_SIZE, so that it permutes a block and neighbours' references differ widely.
const MULTIPLIER = 104_729;
const MIN_RESTORE_GAP = 20_000;
const COUNTER_ID = deriveId('counter', 'paymentReference');

/** The reference of the project's account number `serial`, as in `RG-7K42M`. */
export function formatPaymentReference(prefix, serial) {
  const value =
    serial - (serial % BLOCK_SIZE) + ((serial * MULTIPLIER) % BLOCK_SIZE);
  const digits = Array.from(
    value.toString(ALPHABET.length).padStart(DIGIT_COUNT, '0'),
    digit => parseInt(digit, ALPHABET.length),
  );
  const checksum = digits.reduce(
    (sum, digit, index) => sum + digit * (index + 1),
    0,
  );
  const code = [...digits, checksum % ALPHABET.length]
    .map(digit => ALPHABET[digit])
    .join('');
  return `${prefix}-${code}`;
}

/** A restored counter would repeat the references given out after the backup, so each restore skips some. */
function getLastSerial(counter, name, epoch) {
  const gap =
    epoch.restoredAt && counter?.name !== name
      ? MIN_RESTORE_GAP + parseInt(epoch.id.slice(0, 4), 16)
      : 0;
  return (counter?.value ?? 0) + gap;
}

/** Gives each new account its `paymentReference`, on the server only. */
export const assignPaymentReferences = {
  entity: 'residents',
  *runBatch({ records, project, epoch }, changes) {
    const residents = changes
      .map(({ record }) => record)
      .filter(({ paymentReference }) => !paymentReference);
    if (!epoch || residents.length === 0) {
      return;
    }
    const name = `paymentReference:${epoch.id}`;
    const counter = yield* records.get('counters', COUNTER_ID);
    let value = getLastSerial(counter, name, epoch);
    for (const resident of residents) {
      records.update('residents', resident, {
        paymentReference: formatPaymentReference(project.orderPrefix, ++value),
      });
    }
    if (counter) {
      records.update('counters', counter, { name, value });
    } else {
      records.insert('counters', { id: COUNTER_ID, name, value });
    }
  },
};
