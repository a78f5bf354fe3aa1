import { renderPage } from '@estatecrew/domain/printing/page.js';
import i18next from 'i18next';

export * from '@estatecrew/domain/printing/html.js';

/** As `renderPage`, in the user's language, for `documentPrinter`. */
export const createPrintablePage = options =>
  renderPage({ language: i18next.language, ...options });
