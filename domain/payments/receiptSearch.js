import { foldText } from '../core/text.js';

export const SERIAL_DIGIT_COUNT = 6;

/** The stored form of a receipt number that was typed without its leading zeros or hyphens, or else undefined. */
export function parseReceiptNumber(search) {
  const text = foldText(search).replace(/[ -]/g, '').toUpperCase();
  if (/^R\d+$/.test(text)) {
    return `R${text.slice(1).padStart(SERIAL_DIGIT_COUNT, '0')}`;
  }
  return text
    .match(/^(T)([\dA-F]{4})([\dA-F]{4})([\dA-F]{4})$/)
    ?.slice(1)
    .join('-');
}

/** The texts of which a matching receipt contains one. */
export const listSearchTerms = search => [
  ...new Set([search, parseReceiptNumber(search) ?? search]),
];
