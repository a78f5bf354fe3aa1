// As ledger/printedPages.js: each template serves both the printed sheet and the mail.
import { measureText } from '../core/text.js';
import { toLocalDateTime } from '../core/time.js';
import { formatLocalText } from '../printing/formats.js';
import { html, renderFacts } from '../printing/html.js';
import { renderPage } from '../printing/page.js';

const LETTER_STYLE = '.message { font-size: 16px; white-space: pre-line; }';
const POSTER_STYLE = `
  body { font-size: 20px; }
  h1 { margin-top: 6mm; font-size: 48px; line-height: 1.15; }
  .message { white-space: pre-line; }
  .message.short { font-size: 32px; }
  .message.long { font-size: 15px; }
`;
// A longer text would not fit one sheet in that size of type.
const MAX_TEXT_WIDTHS = { short: 300, medium: 1100, long: Infinity };

function getSizeClass(text) {
  const width = measureText(text);
  return Object.keys(MAX_TEXT_WIDTHS).find(
    name => width <= MAX_TEXT_WIDTHS[name],
  );
}

const renderOffice = ({ t, project: { officePhone } }) =>
  officePhone &&
  html`<p>${t('mail.letter.questions', { phone: officePhone })}</p>`;

export const formatBuildings = ({ t }, { buildings }) =>
  buildings.join(t('common.listSeparator')) || t('notices.allBuildings');

export function formatNoticeDates({ t, formatDate }, { fromDate, toDate }) {
  const from = formatDate(fromDate);
  if (fromDate === toDate) {
    return from;
  }
  return toDate
    ? t('notices.period', { from, to: formatDate(toDate) })
    : t('notices.openPeriod', { from });
}

/** The sentence that tells a resident the visit's window. */
export function describeVisit({ t, project, formatDateTime }, visit) {
  const [from, to] = [visit.visitFrom, visit.visitTo].map(instant =>
    toLocalDateTime(instant, project.timeZone).split(' '),
  );
  return from[0] === to[0]
    ? t('mail.letter.visit', {
        date: formatLocalText(t, from[0], 'weekdayDate'),
        from: from[1],
        to: to[1],
      })
    : t('mail.letter.longVisit', {
        from: formatDateTime(visit.visitFrom),
        to: formatDateTime(visit.visitTo),
      });
}

/** One sheet of `notice` for each text in `addressees`, or one poster without them. */
export function renderNoticePages(formats, notice, addressees) {
  const { t, project, language } = formats;
  return renderPage({
    project,
    language,
    title: notice.title,
    style: addressees ? LETTER_STYLE : POSTER_STYLE,
    bodies: (addressees ?? [null]).map(addressee => [
      renderFacts([
        [t('mail.letter.addressee'), addressee],
        [t('notices.fields.buildings'), formatBuildings(formats, notice)],
        [t('notices.fields.dates'), formatNoticeDates(formats, notice)],
      ]),
      html`<p class="message ${getSizeClass(notice.text)}">${notice.text}</p>`,
      renderOffice(formats),
    ]),
  });
}

/**
 * One sheet of `kind`, which is `visit` or `completion`, for each `{ addressee, order, trackingUrl }`.
 * Like the tracking page, it holds none of the order's texts, which may be another caller's.
 */
export function renderOrderLetters(formats, kind, letters) {
  const { t, project, language } = formats;
  const getMessage = order =>
    kind === 'visit'
      ? describeVisit(formats, order)
      : t('mail.letter.completion', {
          time: formats.formatDateTime(order.completedAt),
        });
  return renderPage({
    project,
    language,
    title: t(`mail.kinds.${kind}`),
    style: LETTER_STYLE,
    bodies: letters.map(({ addressee, order, trackingUrl }) => [
      renderFacts([
        [t('mail.letter.addressee'), addressee],
        [t('mail.letter.number'), order.number],
      ]),
      html`<p class="message">${getMessage(order)}</p>`,
      html`<p>
        ${t(`mail.letter.links.${kind}`)}
        <a href="${trackingUrl}" rel="noreferrer">${trackingUrl}</a>
      </p>`,
      renderOffice(formats),
    ]),
  });
}
