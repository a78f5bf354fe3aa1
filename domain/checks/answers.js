import { DomainError } from '../core/errors.js';
import { formatPlainNumber, parseDecimal } from '../core/decimals.js';

const MAX_STORED_READING_COUNT = 50;
const NOT_APPLICABLE = { isNotApplicable: true, value: null, pass: null };

export const isWithinLimits = ({ min, max }, reading) =>
  reading >= (min ?? -Infinity) && reading <= (max ?? Infinity);

/** Returns the canonical `{ value, pass }` of the text given for `item`, or `{ errorCode }`. */
export function gradeValue(item, input) {
  const value = input?.trim();
  if (!value) {
    return { errorCode: 'answer_required' };
  }
  if (item.answer === 'number') {
    const { errorCode, value: reading, text } = parseDecimal(value);
    return errorCode
      ? { errorCode }
      : { value: text, pass: isWithinLimits(item, reading) };
  }
  if (item.answer === 'text') {
    return { value, pass: true };
  }
  return value === 'pass' || value === 'fail'
    ? { value, pass: value === 'pass' }
    : { errorCode: 'invalid' };
}

/** The key in an error's `fields` for the `value` or `note` of an item's answer. */
export const getAnswerPath = (itemId, field) => `answers.${itemId}.${field}`;

/** Returns one graded answer for each of `items`, or throws an error that names each bad one. */
export function gradeAnswers(items, givenAnswers) {
  const fields = {};
  const answersByItemId = new Map();
  givenAnswers.forEach((answer, index) => {
    if (
      answersByItemId.has(answer.itemId) ||
      !items.some(({ id }) => id === answer.itemId)
    ) {
      fields[`answers[${index}].itemId`] = { code: 'invalid' };
    }
    answersByItemId.set(answer.itemId, answer);
  });
  const answers = items.map(item => {
    const given = answersByItemId.get(item.id) ?? {};
    const { note = null, photoKeys = [] } = given;
    if (given.isNotApplicable) {
      return { itemId: item.id, ...NOT_APPLICABLE, note, photoKeys };
    }
    const { errorCode, value, pass } = gradeValue(item, given.value);
    if (errorCode) {
      fields[getAnswerPath(item.id, 'value')] = { code: errorCode };
    } else if (!pass && !note && photoKeys.length === 0) {
      fields[getAnswerPath(item.id, 'note')] = { code: 'evidence_required' };
    }
    return { itemId: item.id, value, pass, note, photoKeys };
  });
  const problems = Object.entries(fields).map(
    ([path, { code }]) => `${path}: ${code}`,
  );
  if (problems.length > 0) {
    throw new DomainError('validation_failed', problems.join('; '), { fields });
  }
  return answers;
}

export const findAnswer = (task, itemId) =>
  task.answers.find(answer => answer.itemId === itemId);

/** Identifies a measured quantity across templates and their edits. */
export const getReadingKey = ({ label, unit, ordinal = 1 }) =>
  JSON.stringify([label, unit, ordinal]);

/** The numeric `items`. `ordinal` numbers those that share a label and a unit, from 1. */
export const listQuantities = items =>
  items
    .filter(({ answer }) => answer === 'number')
    .map((item, index, quantities) => ({
      ...item,
      ordinal: quantities
        .slice(0, index + 1)
        .filter(({ label, unit }) => label === item.label && unit === item.unit)
        .length,
    }));

/** The numeric answers of a done task, each with its item's label, unit and limits. */
export const listReadings = task =>
  listQuantities(task.items)
    .map(({ id, answer, ...quantity }) => ({
      ...quantity,
      value: findAnswer(task, id).value,
      at: task.doneAt,
    }))
    .filter(({ value }) => value !== null);

/** The latest of `readings` for each quantity, newest first. An absent `min` or `max` becomes null. */
export function keepLatestReadings(readings) {
  const latest = new Map();
  for (const reading of readings) {
    const key = getReadingKey(reading);
    if (!latest.has(key) || latest.get(key).at <= reading.at) {
      latest.set(key, { min: null, max: null, ...reading });
    }
  }
  return [...latest.values()]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_STORED_READING_COUNT);
}

export const formatReading = (value, unit) =>
  unit ? `${value} ${unit}` : value;

export const getLimitTexts = ({ min, max }) => ({
  min: min === null ? null : formatPlainNumber(min),
  max: max === null ? null : formatPlainNumber(max),
});

export const listFailedItems = task =>
  task.items.filter(({ id }) => findAnswer(task, id)?.pass === false);

/** An item's limits in symbols that need no translation, or null if it has none. */
export function formatLimits(item) {
  const { min, max } = getLimitTexts(item);
  if (min === null) {
    return max === null ? null : `≤ ${max}`;
  }
  return max === null ? `≥ ${min}` : `${min} ~ ${max}`;
}
