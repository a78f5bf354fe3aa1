// Runs in the spreadsheet worker.
import { measureText } from '@estatecrew/domain/core/text.js';
import { formatDecimal } from '@estatecrew/domain/money/money.js';
import writeExcelFile from 'write-excel-file/node';

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 48;
const MEASURED_ROW_COUNT = 200;

// A workbook's times have no zone, and the writer takes a Date's UTC fields.
const CONVERTERS = new Map([
  [String, String],
  [Number, Number],
  [
    Date,
    text => new Date(`${text.slice(0, 10)}T${text.slice(11) || '00:00'}Z`),
  ],
]);

const getCellStyles = currency => ({
  text: { type: String, format: '@' },
  number: { type: Number },
  money: { type: Number, format: `#,##${formatDecimal(0, currency)}` },
  date: { type: Date, format: 'yyyy-mm-dd' },
  time: { type: Date, format: 'yyyy-mm-dd hh:mm' },
});

export default function writeWorkbook({
  name,
  currency,
  columns,
  pageTexts,
  blankRowCount = 0,
}) {
  const styles = columns.map(({ type }) => getCellStyles(currency)[type]);
  const rows = pageTexts.flatMap(text => JSON.parse(text));
  const header = columns.map(({ title }) => ({
    value: title,
    fontWeight: 'bold',
  }));
  const dataRows = rows.map(cells =>
    cells.map((text, index) => {
      const { type, format } = styles[index];
      return text ? { type, format, value: CONVERTERS.get(type)(text) } : null;
    }),
  );
  const widths = columns.map(({ title }, index) => {
    const texts = [
      title,
      ...rows.slice(0, MEASURED_ROW_COUNT).map(cells => cells[index]),
    ];
    return {
      width: Math.min(
        MAX_COLUMN_WIDTH,
        Math.max(MIN_COLUMN_WIDTH, ...texts.map(measureText)) + 2,
      ),
    };
  });
  return writeExcelFile(
    [header, ...dataRows, ...Array(blankRowCount).fill(styles)],
    {
      sheet: name,
      columns: widths,
      stickyRowsCount: 1,
    },
  ).toBuffer();
}
