import { isBlankCell } from '../../imports/cells.js';
import { createBankDateParser, createSignedAmountParser } from './cells.js';

/** The `{ cents, sign }` of each row in the column `index`, or undefined where it has no amount. */
export function readAmounts({ rows, headers }, index, options) {
  const cells = rows.map(row => row.cells[index]);
  const parseCell = createSignedAmountParser({
    ...options,
    header: headers[index],
    cells,
  });
  return cells.map(cell =>
    isBlankCell(cell) ? undefined : parseCell(cell).value,
  );
}

/** The offset from a row to the one booked before it, if the dates show that. */
function findPreviousOffset({ rows, indexes }, options) {
  const cells = rows.map(row => row.cells[indexes.get('date')]);
  const parseDate = createBankDateParser({ ...options, cells });
  const [first, last] = [cells[0], cells.at(-1)].map(
    cell => parseDate(cell).value,
  );
  return first && last && first !== last ? [first < last ? -1 : 1] : [-1, 1];
}

/**
 * For each of the table's `amounts`: 1 or -1 if the running balance in the column `balanceIndex`
 * rose or fell by exactly that much, and otherwise 0.
 */
export function proveSigns(table, amounts, balanceIndex, options) {
  if (balanceIndex === undefined) {
    return amounts.map(() => 0);
  }
  const balances = readAmounts(table, balanceIndex, options).map(
    balance => balance && balance.cents * (balance.sign || 1),
  );
  const [best, other = []] = findPreviousOffset(table, options)
    .map(offset =>
      amounts.map((amount, index) => {
        const change = balances[index] - balances[index + offset];
        return Math.abs(change) === amount?.cents ? Math.sign(change) : 0;
      }),
    )
    .sort((first, second) => countProven(second) - countProven(first));
  return countProven(best) > countProven(other) ? best : best.fill(0);
}

export const countProven = signs => signs.filter(Boolean).length;
