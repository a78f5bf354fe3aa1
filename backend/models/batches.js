import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 32;

/**
 * Returns `load(key, item)`. The items with one `key` in a turn of the event loop share a call of
 * `runBatch(items)`, which resolves to their results. No result is kept. After a rejection each
 * item runs alone, so that only its own request fails.
 */
export function createBatcher(runBatch, maxBatchSize = MAX_BATCH_SIZE) {
  // Keys are forms of statements, so they are few. Deleting entries at this rate would keep each
  // finished request reachable from the Map's discarded tables until a full garbage collection.
  const loaders = new Map();

  const runIsolated = items =>
    runBatch(items).catch(error => {
      if (items.length === 1 || error.code === 'unavailable') {
        throw error;
      }
      return items.map(async item => (await runBatch([item]))[0]);
    });

  const createLoader = () =>
    new DataLoader(runIsolated, {
      cache: false,
      maxBatchSize,
      batchScheduleFn: setImmediate,
    });

  return (key, item) => {
    if (!loaders.has(key)) {
      loaders.set(key, createLoader());
    }
    return loaders.get(key).load(item);
  };
}

/**
 * Runs `lookups`, which are SELECTs `{ text, values, parameterTypes }` with the same text, as one
 * statement. Resolves to the rows of each, as arrays.
 */
export async function runLookups(execute, lookups) {
  const [{ text, values, parameterTypes }] = lookups;
  if (lookups.length === 1) {
    return [await execute({ text, values, rowMode: 'array' })];
  }
  const subquery = text.replace(
    /\$(\d+)/g,
    (_match, number) =>
      `(input.value ->> ${number - 1})::${parameterTypes[number - 1]}`,
  );
  const rows = await execute({
    // OFFSET 0 keeps the planner from joining the inputs to a scan of the table.
    text: `SELECT found.*, input.ordinality FROM json_array_elements($1) WITH ORDINALITY AS input,
      LATERAL (${subquery} OFFSET 0) AS found`,
    values: [JSON.stringify(lookups.map(lookup => lookup.values))],
    rowMode: 'array',
  });
  const rowLists = lookups.map(() => []);
  rows.forEach(row => rowLists[row.pop() - 1].push(row));
  return rowLists;
}
