const isBlank = value => value === undefined || value === null || value === '';
const isObject = value => value !== null && typeof value === 'object';

/** Deep equality of form values, in which an absent value, null and '' are equal. */
export function isSameInput(first, second) {
  if (!isObject(first) || !isObject(second) || first === second) {
    return first === second || (isBlank(first) && isBlank(second));
  }
  return Object.keys({ ...first, ...second }).every(key =>
    isSameInput(first[key], second[key]),
  );
}

/** Replaces `previous` with `next` in `value`, and keeps what the user added to it. */
function replacePrefilledValue(value, previous, next) {
  if (Array.isArray(next)) {
    const added = value.filter(item => !previous?.includes(item));
    return [...new Set([...next, ...added])];
  }
  return previous && value?.includes?.(previous)
    ? value.replace(previous, () => next ?? '')
    : next;
}

/** Returns `draft` with each field of `prefill` that differs from the draft's own `prefill`. */
export const applyPrefill = (draft, prefill) => ({
  ...draft,
  ...Object.fromEntries(
    Object.entries(draft.prefill ?? {})
      .filter(([name, previous]) => !isSameInput(previous, prefill[name]))
      .map(([name, previous]) => [
        name,
        replacePrefilledValue(draft[name], previous, prefill[name]),
      ]),
  ),
  prefill,
});
