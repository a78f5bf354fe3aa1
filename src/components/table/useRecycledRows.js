import { useEffect, useLayoutEffect, useRef, useState } from 'react';

const SCROLL_END_DELAY_MS = 300;

/** Gives the slots of the records that have left `indexById` to those that have entered it. */
function assignSlots(previousSlots, indexById) {
  const previousIds = new Set(previousSlots.map(({ id }) => id));
  const addedIds = [...indexById.keys()].filter(id => !previousIds.has(id));
  const nextKey = Math.max(0, ...previousSlots.map(({ key }) => key)) + 1;
  const reusedSlots = previousSlots
    .map(({ key, id }) => ({
      key,
      id: indexById.has(id) ? id : addedIds.shift(),
    }))
    .filter(({ id }) => id !== undefined);
  return [
    ...reusedSlots,
    ...addedIds.map((id, offset) => ({ key: nextKey + offset, id })),
  ].map(slot => ({ ...slot, index: indexById.get(slot.id) }));
}

/**
 * `slots` has a `{ key, index }` for each of the `indices` of `rows`. A record keeps its key
 * while it is rendered, after which it is reused, so that scrolling mounts nothing. The slots are
 * in reading order, except shortly after `reportScroll()`, because moving a view is slow.
 */
export function useRecycledRows(rows, indices) {
  const committedSlots = useRef([]);
  const scrollTimer = useRef(null);
  const [isScrolling, setIsScrolling] = useState(false);
  const slots = assignSlots(
    committedSlots.current,
    new Map(indices.map(index => [rows[index].id, index])),
  );
  if (!isScrolling) {
    slots.sort((first, second) => first.index - second.index);
  }
  useLayoutEffect(() => {
    committedSlots.current = slots;
  });
  useEffect(() => () => clearTimeout(scrollTimer.current), []);

  function reportScroll() {
    setIsScrolling(true);
    clearTimeout(scrollTimer.current);
    scrollTimer.current = setTimeout(
      () => setIsScrolling(false),
      SCROLL_END_DELAY_MS,
    );
  }

  return { slots, reportScroll };
}
