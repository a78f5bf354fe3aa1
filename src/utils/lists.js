export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

export function moveItem(items, fromIndex, toIndex) {
  const moved = [...items];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}
