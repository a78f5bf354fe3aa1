/* global BigInt */
const toScaled = (value, scale) => BigInt(Math.round(value * scale));

const divideHalfUp = (dividend, divisor) =>
  Number((dividend + dividend + divisor) / (divisor + divisor));

/** Rate × measure × quantity × (1 − discount), in integers, rounded half up once. */
export const computeCents = ({
  rateCents,
  measure,
  quantity,
  discountPercent,
}) =>
  divideHalfUp(
    toScaled(rateCents, 100) *
      toScaled(measure, 1e4) *
      toScaled(quantity, 1e4) *
      toScaled(100 - discountPercent, 100),
    BigInt(1e14),
  );

/** `percent` of `cents`, rounded half up. */
export const computePercentage = (cents, percent) =>
  divideHalfUp(BigInt(cents) * toScaled(percent, 100), BigInt(1e4));

/** `percent` of `cents`, rounded down. */
export const computeCap = (cents, percent) =>
  Number((BigInt(cents) * toScaled(percent, 100)) / BigInt(1e4));

/**
 * Splits the integer `total` in proportion to the integer `weights`. Rounding the running sum
 * makes the parts add up exactly. If every weight is zero, so is every part.
 */
export function splitInteger(total, weights) {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  let cumulativeWeight = 0;
  let assigned = 0;
  return weights.map(weight => {
    if (weight === 0) {
      return 0;
    }
    cumulativeWeight += weight;
    const part =
      divideHalfUp(
        BigInt(total) * BigInt(cumulativeWeight),
        BigInt(weightSum),
      ) - assigned;
    assigned += part;
    return part;
  });
}
