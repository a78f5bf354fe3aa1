import escapeHtml from 'escape-html';
import i18next from 'i18next';
import { COLORS } from '../constants/theme.js';
import { joinParts } from './text.js';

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

/** `columns` are `{ label, isNumeric }`, and `rows` are arrays of cells. */
export function renderTable(columns, rows) {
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
    </tbody>
  </table>`;
}

/** A row of lines to sign on, one for each of `labels`. */
export const renderSignatures = labels =>
  html`<footer>${labels.map(label => html`<div>${label}</div>`)}</footer>`;

const PAGE_STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; font: 13px/1.45 system-ui, sans-serif; color: ${COLORS.body}; overflow-wrap: anywhere; print-color-adjust: exact; }
  header { margin-bottom: 16px; padding-bottom: 10px; border-bottom: 3px solid ${COLORS.brand}; color: ${COLORS.detail}; }
  body > header ~ header { break-before: page; }
  h1 { margin: 0; font-size: 24px; color: ${COLORS.title}; }
  h2 { margin: 20px 0 8px; font-size: 16px; color: ${COLORS.sectionTitle}; break-after: avoid; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 4px 20px; }
  dt { color: ${COLORS.detail}; }
  dd { margin: 0; font-weight: 600; white-space: pre-line; }
  table { width: 100%; margin: 8px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${COLORS.border}; text-align: left; vertical-align: top; }
  th { background: ${COLORS.fill}; overflow-wrap: normal; }
  .numeric { text-align: right; white-space: nowrap; }
  footer { display: flex; gap: 8mm; padding-top: 13mm; break-before: avoid; break-inside: avoid; }
  footer div { flex: 1; padding-top: 4px; border-top: 1px solid ${COLORS.detail}; }
`;

/**
 * A document for `documentPrinter`. `body` comes from `html`, and `style` is further CSS.
 * Each of `bodies` starts a sheet with its own header.
 */
export function createPrintablePage({
  title,
  subtitle,
  project,
  body,
  bodies = [body],
  style = '',
}) {
  const header = html`<header>
    ${joinParts(project.name, project.addressText)}
    <h1>${title}</h1>
    ${subtitle}
  </header>`;
  const page = html`<!doctype html>
    <html lang="${i18next.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trustMarkup(`<style>${PAGE_STYLE}${style}</style>`)}
      </head>
      <body>
        ${bodies.map(content => [header, content])}
      </body>
    </html>`;
  return { title, html: page.text };
}
