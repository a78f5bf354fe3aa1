import { getReportPath } from '@estatecrew/domain/inbox/rules.js';
import encodeQr from 'qr';
import { useTranslation } from 'react-i18next';
import {
  usePlatform,
  useProject,
  usePublicUrl,
  useStoreApi,
} from '../../../store/context.js';
import {
  createPrintablePage,
  html,
  trustMarkup,
} from '../../../utils/printablePage.js';
import { findSubject } from '../utils/reportText.js';

const POSTER_STYLE = `
  body { font-size: 20px; text-align: center; text-wrap: balance; }
  h1 { margin-top: 4mm; font-size: 42px; line-height: 1.2; }
  h2 { font-size: 30px; }
  svg { display: block; width: 115mm; margin: 6mm auto; }
  .address { font-size: 14px; }
`;

/** Returns `printPosters(links)`, which prints one sheet for each report link. */
export function usePrintPosters() {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const publicUrl = usePublicUrl();
  const store = useStoreApi();
  const project = useProject();
  function renderPoster(link) {
    const url = publicUrl + getReportPath(link);
    const subject = findSubject(link, store.getState().records);
    return [
      subject && html`<h2>${subject}</h2>`,
      trustMarkup(encodeQr(url, 'svg')),
      html`<p>${t('posters.sheet.steps')}</p>`,
      project.officePhone &&
        html`<p>
          ${t('publicPages.form.emergency')}
          <strong>${project.officePhone}</strong>
        </p>`,
      html`<p class="address">${url}</p>`,
    ];
  }
  return links =>
    documentPrinter.printDocument(
      createPrintablePage({
        project,
        title: t('posters.sheet.title'),
        style: POSTER_STYLE,
        bodies: links.map(renderPoster),
      }),
    );
}
