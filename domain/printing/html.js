import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Marks `text` as trusted HTML, which `html` does not escape. */
export const trustMarkup = text => new Markup(text);

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup
    ? value.text
    : escapeHtml(value === false ? '' : (value ?? ''));
}

/** A template tag that escapes its values. Nested results and arrays of them stay markup. */
export const html = (parts, ...values) =>
  new Markup(
    parts.reduce(
      (text, part, index) => text + renderValue(values[index - 1]) + part,
    ),
  );

/** `rows` are `[label, value]`. A row without a value is omitted. */
export const renderFacts = rows =>
  html`<dl>
    ${rows
      .filter(row => row && (row[1] || row[1] === 0))
      .map(
        ([label, value]) =>
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
      )}
  </dl>`;

/**
 * `columns` are `{ label, isNumeric }`, and `rows` are arrays of cells. `closing` follows on the last row's
 * sheet. It is part of the table, because Chromium otherwise leaves it alone after a table of several sheets.
 */
export function renderTable(columns, rows, closing) {
  const getClass = index => (columns[index].isNumeric ? 'numeric' : '');
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${getClass(index)}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        cells =>
          html`<tr>
            ${cells.map((cell, index) => html`<td class="${getClass(index)}">${cell}</td>`)}
          </tr>`,
      )}
      ${
        closing &&
        html`<tr class="closing">
          <td colspan="${columns.length}">${closing}</td>
        </tr>`
      }
    </tbody>
  </table>`;
}

/** A row of lines to sign on, one for each of `labels`. */
export const renderSignatures = labels =>
  html`<footer>${labels.map(label => html`<div>${label}</div>`)}</footer>`;
