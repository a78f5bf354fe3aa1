// Builds the templates' data. No record reaches a template, only the values that are named here.
import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { truncateText } from '@estatecrew/domain/core/text.js';
import { toLocalDate, toLocalDateTime } from '@estatecrew/domain/core/time.js';
import { getTrackingPath } from '@estatecrew/domain/inbox/rules.js';
import { readTracking } from '@estatecrew/domain/inbox/tracking.js';
import {
  describeVisit,
  formatBuildings,
  formatNoticeDates,
} from '@estatecrew/domain/mail/printedPages.js';
import { buildInForceQuery } from '@estatecrew/domain/notices/rules.js';
import { SCORES } from '@estatecrew/domain/orders/rules.js';
import { joinParts } from '@estatecrew/domain/printing/formats.js';

// These keep a page under 50 KB even if every character is escaped.
const MAX_NOTICE_COUNT = 10;
const MAX_TOTAL_NOTICE_LENGTH = 3000;
const MAX_BUILDINGS_LENGTH = 100;

/** The first number in the office's phone text, as a `tel:` URL takes it. */
const getDialNumber = phone =>
  phone
    .normalize('NFKC')
    .match(/\+?[\d(][\d\s().-]*/)[0]
    .replace(/[^+\d]/g, '');

/** The office and the notices in force, which every page of a project shows. */
export function* readSharedData({ records, project, at }, formats) {
  const { name, officePhone: phone, timeZone } = project;
  const notices = yield* records.find('notices', {
    ...buildInForceQuery(toLocalDate(at, timeZone)),
    limit: MAX_NOTICE_COUNT,
  });
  const maxTextLength = Math.floor(MAX_TOTAL_NOTICE_LENGTH / notices.length);
  return {
    office: { name, phone, dialNumber: phone && getDialNumber(phone) },
    notices: notices.map(notice => ({
      title: notice.title,
      text: truncateText(notice.text, maxTextLength),
      scope: joinParts(
        truncateText(formatBuildings(formats, notice), MAX_BUILDINGS_LENGTH),
        formatNoticeDates(formats, notice),
      ),
    })),
  };
}

export function* readTrackingData(context, formats, link) {
  const { t, project, formatDateTime } = formats;
  const { report, number, steps, visit, hold, canScore, score } =
    yield* readTracking(context, link);
  function formatTime(instant) {
    const [date, time] = toLocalDateTime(instant, project.timeZone).split(' ');
    return date === toLocalDate(context.at, project.timeZone)
      ? t('publicPages.tracking.today', { time })
      : formatDateTime(instant);
  }
  return {
    report,
    number,
    canScore,
    scores: SCORES,
    photoPaths: (report?.photoKeys ?? []).map(
      (_key, index) => `${getTrackingPath(link)}/photos/${index + 1}`,
    ),
    steps: steps.map(({ name, at }) => ({ name, time: at && formatTime(at) })),
    messages: [
      report?.declineReason &&
        t('publicPages.tracking.declined', { reason: report.declineReason }),
      visit && describeVisit(formats, visit),
      hold &&
        t(`publicPages.holds.${hold.reason}`, {
          time: formatDateTime(hold.until),
        }),
      score && t('publicPages.score.thanks', { score }),
    ].filter(Boolean),
  };
}

/** The texts of a form's rejection: `formError` for the whole form, and `errors` by field. */
export function describeRejection(t, error) {
  const errors = Object.fromEntries(
    Object.entries(error?.fields ?? {}).map(([name, { code, max }]) => [
      name,
      name === 'photos'
        ? t(`publicPages.photoErrors.${code}`, {
            max,
            megabytes: MAX_UPLOAD_BYTES / 2 ** 20,
          })
        : t(`errors.${code}`, { max }),
    ]),
  );
  const messageKeys = error?.fields
    ? 'errors.validation_failed'
    : [`publicPages.rejections.${error?.code}`, 'publicPages.failure.hint'];
  return {
    errors,
    formError:
      error &&
      t(messageKeys, {
        minutes: Math.ceil(error.details?.retryAfterSeconds / 60),
      }),
  };
}
