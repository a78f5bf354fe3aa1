import { toMonth } from '@estatecrew/domain/core/months.js';
import {
  getDayEnd,
  getDayStart,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import {
  ARREARS_AGES,
  listAgeThresholds,
} from '@estatecrew/domain/billing/reports.js';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import {
  listDates,
  listIntervals,
} from '@estatecrew/domain/reports/periods.js';
import { buildStatement, compileFilter } from '../querySql.js';
import { DEFINITIONS } from './definitions.js';

const getToday = ({ now, project }) => toLocalDate(now, project.timeZone);

// Days become instants here, since PostgreSQL's time zone names and rules can differ from the app's.
const PARAMETERS = {
  projectId: ({ project }) => project.id,
  now: ({ now }) => now,
  from: ({ period }) => period.from,
  to: ({ period }) => period.to,
  fromMonth: ({ period }) => toMonth(period.from),
  toMonth: ({ period }) => toMonth(period.to),
  currentMonth: request => toMonth(getToday(request)),
  startAt: ({ period, project }) => getDayStart(period.from, project.timeZone),
  endAt: ({ period, project }) => getDayEnd(period.to, project.timeZone),
  dayEnds: ({ period, project }) =>
    listDates(period).map(date => getDayEnd(date, project.timeZone)),
  intervalDates: ({ period }) => listIntervals(period).map(({ from }) => from),
  intervalStarts: ({ period, project }) =>
    listIntervals(period).map(({ from }) =>
      getDayStart(from, project.timeZone),
    ),
  today: getToday,
  // Oldest group first. Each later group has the earliest due date of its bills.
  ageNames: () => Object.keys(ARREARS_AGES).reverse(),
  ageDates: request => listAgeThresholds(getToday(request)),
};

function compileParameter(request, name, bind) {
  const { reportName, schema } = request;
  const buildFilter = DEFINITIONS[reportName].filters?.[name];
  return buildFilter
    ? compileFilter(
        schema[REPORTS[reportName].entity],
        buildFilter(request),
        bind,
      )
    : bind(PARAMETERS[name](request));
}

/**
 * As `buildStatement`, and binds each `$name` in the text to that parameter's value for
 * `request`. The statement is not prepared, because its best plan depends on the period.
 */
export function buildReportStatement(request, build) {
  const placeholders = {};
  const statement = buildStatement(bind =>
    build(bind).replace(
      /\$([a-z]\w*)/g,
      (_match, name) =>
        (placeholders[name] ??= compileParameter(request, name, bind)),
    ),
  );
  return { ...statement, name: null };
}
