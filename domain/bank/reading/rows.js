import { isBlankCell, isPlaceholder } from '../../imports/cells.js';
import { createSummaryDetector } from '../../imports/summaryRows.js';
import { formatShortCell, resemblesAmount, resemblesDate } from './cells.js';
import { TEXT_FIELDS } from './columns.js';

const AMOUNT_FIELDS = ['amountCents', 'creditCents', 'debitCents'];
const BALANCE_PATTERN =
  /^(?:(?:opening|closing|beginning|starting|ending|previous|available|ledger) balance(?: (?:as|on|at) .*)?|(?:balance )?(?:[bc]\/f|(?:brought|carried) forward)|(?:anfangs|end)saldo|(?:期初|期末|上期|上页|本页)余额|承前页?):?$/i;
const TOTAL_PATTERN = /^(?:(?:grand |sub-?)?totals?(?: \w+)?|[合总小]计):?$/i;

export const NOT_BOOKED_PATTERN =
  /^(?:pending|processing|failed|declined|rejected|cancell?ed|reverted|vorgemerkt)$|失败|关闭|已撤销|处理中/i;

/** Whether a row has a date and an amount. */
export const isTransactionRow = ({ cells }) =>
  cells.some(resemblesDate) && cells.some(resemblesAmount);

/**
 * Returns the table's rows with a `summaryKind`, which is null for a transaction. A description
 * that continues on the next row is joined, and a transaction without a date takes the one above.
 */
export function classifyRows(table) {
  const { indexes } = table;
  const listIndexes = fields =>
    fields.flatMap(field => indexes.get(field) ?? []);
  const dateIndex = indexes.get('date');
  const amountIndexes = listIndexes(AMOUNT_FIELDS);
  const textIndexes = listIndexes(['payerName', ...TEXT_FIELDS]);
  const getSummaryKind = createSummaryDetector(table);
  const rows = [];
  table.rows.forEach((row, rowIndex) => {
    const cells = [...row.cells];
    const previous = rows.at(-1)?.summaryKind === null ? rows.at(-1) : null;
    const dateText = formatShortCell(cells[dateIndex]);
    const texts = textIndexes
      .map(index => formatShortCell(cells[index]))
      .filter(Boolean);
    const hasAmount = amountIndexes.some(index => !isPlaceholder(cells[index]));
    const addRow = summaryKind => rows.push({ ...row, cells, summaryKind });

    if (
      texts.length <= 1 &&
      [dateText, ...texts].some(text => BALANCE_PATTERN.test(text))
    ) {
      addRow('total');
    } else if (resemblesDate(dateText) || /^[\d.]+$/.test(dateText)) {
      const isTotal =
        rowIndex === table.rows.length - 1 &&
        TOTAL_PATTERN.test(texts.join(' ')) &&
        !/ (?!credits|debits|in$|out$)/i.test(texts.join(' '));
      addRow(isTotal ? 'total' : null);
    } else if (NOT_BOOKED_PATTERN.test(dateText)) {
      addRow('notBooked');
    } else if (hasAmount) {
      const isUnlabelledTotal = !dateText && texts.length === 0;
      const hasFigure = amountIndexes.some(index => /\d/.test(cells[index]));
      const summaryKind = isUnlabelledTotal
        ? 'total'
        : getSummaryKind(rowIndex);
      if (!summaryKind && !dateText && previous) {
        cells[dateIndex] = previous.cells[dateIndex];
      }
      addRow(summaryKind ?? (hasFigure ? null : 'note'));
    } else if (
      !dateText &&
      previous &&
      table.rows[rowIndex - 1].rowNumber === row.rowNumber - 1
    ) {
      for (const index of textIndexes.filter(
        each => !isBlankCell(cells[each]),
      )) {
        previous.cells[index] =
          `${previous.cells[index] ?? ''} ${cells[index]}`;
      }
    } else {
      addRow(getSummaryKind(rowIndex) ?? 'note');
    }
  });
  return rows;
}
