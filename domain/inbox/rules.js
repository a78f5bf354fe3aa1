import { defineObjectField, defineTextField } from '../core/fields.js';
import { truncateText } from '../core/text.js';
import { addMilliseconds, HOUR_MS } from '../core/time.js';

export const REPORT_STATUSES = ['new', 'accepted', 'joined', 'declined'];
export const MAX_REPORT_PHOTO_COUNT = 3;
export const MAX_UNHANDLED_COUNT = 500;
const MAX_WAIT_MS = 2 * HOUR_MS;

/** The public form's text fields. Each fits the order's field of the same name. */
export const reportSchema = defineObjectField({
  description: defineTextField(1000).required(),
  locationText: defineTextField(120),
  residentName: defineTextField(120),
  residentPhone: defineTextField(60),
});

/** The unhandled reports that are older than MAX_WAIT_MS at `now`. */
export const buildOverdueReportFilter = now => ({
  status: 'new',
  createdAt: { lt: addMilliseconds(now, -MAX_WAIT_MS) },
});

/** The start of the report's description, as one line that fits an order's title. */
export const getReportTitle = ({ description }) =>
  truncateText(description.replace(/\s+/g, ' '), 60);

export const getReportPath = ({ token }) => `/r/${token}`;

export const getTrackingPath = ({ token }) => `/t/${token}`;
