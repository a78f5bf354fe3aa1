import { joinParts } from './formats.js';
import { html, trustMarkup } from './html.js';

export const INK = {
  title: '#111827',
  body: '#1F2937',
  detail: '#4B5563',
  sectionTitle: '#1E3A8A',
  brand: '#1E40AF',
  border: '#E5E7EB',
  fill: '#F3F4F6',
  danger: '#B91C1C',
};

const PAGE_STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; font: 13px/1.45 system-ui, sans-serif; color: ${INK.body}; overflow-wrap: anywhere; print-color-adjust: exact; }
  header { margin-bottom: 16px; padding-bottom: 10px; border-bottom: 3px solid ${INK.brand}; color: ${INK.detail}; }
  body > header ~ header { break-before: page; }
  h1 { margin: 0; font-size: 24px; color: ${INK.title}; }
  h2 { margin: 20px 0 8px; font-size: 16px; color: ${INK.sectionTitle}; break-after: avoid; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 4px 20px; }
  dt { color: ${INK.detail}; }
  dd { margin: 0; font-weight: 600; white-space: pre-line; }
  table { width: 100%; margin: 8px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${INK.border}; text-align: left; vertical-align: top; }
  th { background: ${INK.fill}; overflow-wrap: normal; }
  .numeric { text-align: right; white-space: nowrap; }
  .closing { break-before: avoid; }
  table .closing td { padding: 0; border: 0; white-space: normal; }
  footer { display: flex; gap: 8mm; padding-top: 13mm; break-before: avoid; break-inside: avoid; }
  footer div { flex: 1; padding-top: 4px; border-top: 1px solid ${INK.detail}; }
`;

// A first sheet has no number, so a document of one sheet shows none.
const NUMBERING_STYLE = `
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px system-ui, sans-serif; } }
  @page :first { @bottom-right { content: none; } }
`;

/**
 * A `{ title, html }` document to print or mail. `body` comes from `html`, and `style` is further CSS.
 * Each of `bodies` starts a sheet with its own header. The sheets of a single one are numbered.
 */
export function renderPage({
  language,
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
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trustMarkup(`<style>${PAGE_STYLE}${bodies.length === 1 ? NUMBERING_STYLE : ''}${style}</style>`)}
      </head>
      <body>
        ${bodies.map(content => [header, content])}
      </body>
    </html>`;
  return { title, html: page.text };
}
