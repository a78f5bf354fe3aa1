import { hash } from 'node:crypto';

/** A random stream that depends only on `name`. */
export function createRandom(name) {
  let drawCount = 0;
  const drawFraction = () =>
    hash('sha1', `${name}:${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  const pickItem = items => items[drawInteger(0, items.length - 1)];
  return {
    drawInteger,
    pickItem,
    drawBoolean: probability => drawFraction() < probability,
    /** Picks a key of `weights`, an object of positive integers. */
    pickKey: weights =>
      pickItem(
        Object.entries(weights).flatMap(([key, weight]) =>
          Array(weight).fill(key),
        ),
      ),
  };
}
