import {
  formatPlainNumber,
  parseDecimal,
} from '@estatecrew/domain/core/decimals.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';

export const toNumberText = number => formatPlainNumber(number ?? '');

/** The number typed in the form field at `path`, or null if it is blank. */
export function parseNumberText(text, path) {
  if (!text?.trim()) {
    return null;
  }
  const { value, errorCode } = parseDecimal(text);
  if (errorCode) {
    throw createFieldError(errorCode, path, `${path} is not a decimal`);
  }
  return value;
}
