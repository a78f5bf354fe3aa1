import { wasReceivedLate } from '@estatecrew/domain/core/time.js';
import {
  getExpectedSteps,
  listUncheckedCheckpoints,
  WEEKDAYS,
} from '@estatecrew/domain/patrol/rules.js';
import { t } from 'i18next';
import { formatDateTime, formatRecentTime } from '../../../utils/dates.js';
import { formatList, joinParts } from '../../../utils/text.js';

export const formatMeters = meters =>
  t('patrol.meters', { meters: Math.round(meters) });

/** `weekday` runs from 1 (Monday) to 7. */
export const formatShortWeekday = weekday =>
  t('dates.weekdays').split(',')[weekday % 7];

export const formatWeekdays = (weekdays = WEEKDAYS) =>
  weekdays.length === WEEKDAYS.length
    ? t('routes.everyDay')
    : formatList(weekdays.map(formatShortWeekday));

/** Names a single run, or counts several. */
export const describeRuns = (runs, timeZone) =>
  runs.length === 1
    ? joinParts(
        runs[0].routeName,
        formatDateTime(runs[0].scheduledAt, timeZone),
      )
    : t('patrol.count', { count: runs.length });

export const describeFlag = ({ distanceM, steps }) =>
  t('patrol.flagFigures', {
    distanceM,
    steps,
    expected: getExpectedSteps(distanceM),
  });

export const describeProgress = run =>
  t('patrol.progress', {
    checked: run.checkpoints.length - listUncheckedCheckpoints(run).length,
    total: run.checkpoints.length,
  });

/** Formats `receivedAt` if it is over 5 minutes after `at`, and otherwise returns false. */
export const describeReceipt = (at, receivedAt, timeZone) =>
  wasReceivedLate(at, receivedAt) &&
  t('patrol.received', { time: formatRecentTime(receivedAt, timeZone, at) });
