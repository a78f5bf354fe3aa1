import {
  formatReading,
  getLimitTexts,
} from '@estatecrew/domain/checks/answers.js';
import { listMonths } from '@estatecrew/domain/checks/recurrence.js';
import { getPassRate } from '@estatecrew/domain/checks/rules.js';
import { DAY_MS, getElapsedMs } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { formatDate } from '../../../utils/dates.js';
import { formatList, joinParts } from '../../../utils/text.js';

export const formatDevice = device =>
  device && joinParts(device.code, device.name);

/** The device or area of a task, or of the payload that creates one. */
export const formatSubject = ({ deviceId, areaId }, { devices, areas }) =>
  joinParts(formatDevice(devices.get(deviceId)), areas.get(areaId)?.name);

/** Omits `areaName` if `locationText` starts with it. */
export function formatPlace({ areaName, locationText }) {
  const isRepeated =
    areaName &&
    locationText?.startsWith(areaName) &&
    !/\w/.test(locationText.charAt(areaName.length));
  return joinParts(!isRepeated && areaName, locationText);
}

export function formatDueDate(dueDate, today) {
  if (dueDate < today) {
    return t('checks.overdueDays', {
      count: getElapsedMs(dueDate, today) / DAY_MS,
    });
  }
  return dueDate === today
    ? t('checks.dueToday')
    : t('checks.dueOn', { date: formatDate(dueDate) });
}

export function describeLimits(item) {
  const { min, max } = getLimitTexts(item);
  if (min === null) {
    return max === null ? null : t('checks.limits.max', { max });
  }
  return max === null
    ? t('checks.limits.min', { min })
    : t('checks.limits.range', { min, max });
}

export const formatAnswerValue = (item, value) =>
  item.answer === 'passfail'
    ? t(`checks.answers.${value}`)
    : formatReading(value, item.unit);

/** One line for each of `answers` that has a value or a note. */
export const listAnswerLines = (items, answers) =>
  items.flatMap(item => {
    const { value, note, isNotApplicable } =
      answers.find(({ itemId }) => itemId === item.id) ?? {};
    const answer = joinParts(
      isNotApplicable
        ? t('checks.notApplicable')
        : value && formatAnswerValue(item, value),
      note,
    );
    return answer
      ? [t('checks.answerLine', { label: item.label, answer })]
      : [];
  });

export function formatPassRate(task) {
  const passRate = getPassRate(task);
  return passRate === null ? '—' : `${Math.round(passRate * 100)}%`;
}

export const formatWeekday = weekday =>
  t('dates.weekdayNames').split(',')[weekday % 7];

export const formatMonthName = month => t('dates.months').split(',')[month - 1];

export const formatRecurrence = ({ frequency, weekday, dayOfMonth, month }) =>
  t(`schedules.recurrences.${frequency}`, {
    weekday: formatWeekday(weekday),
    day: dayOfMonth,
    months: formatList(listMonths({ frequency, month }).map(formatMonthName)),
  });

/** What a schedule checks. */
export const formatScope = (
  { scope, deviceIds, category, areaId },
  { devices, areas },
) =>
  ({
    devices: formatList(deviceIds.map(id => devices.get(id)?.code)),
    category: t('schedules.wholeCategory', { category }),
    area: areas.get(areaId)?.name,
  })[scope];
