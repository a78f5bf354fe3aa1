import encodeQr from 'qr';
import { COLORS } from '../constants/theme.js';
import { createPrintablePage, html, trustMarkup } from './printablePage.js';

const LABEL_STYLE = `
  body { orphans: 1; widows: 1; }
  .label { display: inline-block; box-sizing: border-box; width: 33.3%; padding: 4mm; border: 1px dashed ${COLORS.inputBorder}; text-align: center; vertical-align: top; break-inside: avoid; }
  .label svg { display: block; width: 38mm; margin: 0 auto; }
  .label strong { display: block; font-size: 15px; }
`;

const renderLabel = ({ qrText, title, caption }) =>
  html`<div class="label">
    ${trustMarkup(encodeQr(qrText, 'svg'))}<strong>${title}</strong>${caption}
  </div>`;

/** A printable sheet of QR `labels`, each `{ qrText, title, caption }`. */
export const createLabelSheet = ({ labels, ...page }) =>
  createPrintablePage({
    ...page,
    style: LABEL_STYLE,
    body: labels.map(renderLabel),
  });
