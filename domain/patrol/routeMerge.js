export const LIST_FIELDS = ['checkpoints', 'times', 'weekdays', 'guardIds'];

const getKey = item => item.id ?? item;

const findItem = (items, item) =>
  items.find(other => getKey(other) === getKey(item));

const joinSharedKeys = (items, others) =>
  items
    .filter(item => findItem(others, item))
    .map(getKey)
    .join();

/** `current` with the fields in which `edited` differs from `base`. */
function mergeItem(base, edited, current) {
  if (!base || typeof base !== 'object') {
    return edited ?? current;
  }
  const changes = Object.entries(edited).filter(
    ([field, value]) => value !== base[field],
  );
  return { ...current, ...Object.fromEntries(changes) };
}

/** Applies the additions, removals, edits and reordering from `base` to `edited` to the list `current`. */
function mergeList(base, edited, current) {
  const isKept = item =>
    !findItem(base, item) ||
    (findItem(edited, item) && findItem(current, item));
  const isReordered =
    joinSharedKeys(edited, base) !== joinSharedKeys(base, edited);
  const [merged, others] = (
    isReordered ? [edited, current] : [current, edited]
  ).map(items => items.filter(isKept));
  let index = -1;
  for (const item of others) {
    const listed = findItem(merged, item);
    index = listed ? merged.indexOf(listed) : index + 1;
    if (!listed) {
      merged.splice(index, 0, item);
    }
  }
  return merged.map(item =>
    mergeItem(...[base, edited, current].map(items => findItem(items, item))),
  );
}

/**
 * The fields that an edit gives `route`. `base` holds the lists as the editor saw them, so
 * that what a colleague has since added, changed or removed stays that way.
 */
export function mergeRouteEdit(route, { base, ...fields }) {
  const mergedLists = LIST_FIELDS.filter(
    name => fields[name] && base?.[name],
  ).map(name => [name, mergeList(base[name], fields[name], route[name])]);
  return { ...fields, ...Object.fromEntries(mergedLists) };
}
