import { createFieldError } from '../core/errors.js';
import { defineArrayField, defineTextField } from '../core/fields.js';
import { getBuildingKey } from '../units/unitSearch.js';

export const buildingsField = defineArrayField(
  defineTextField(60).required(),
  500,
);

/** Returns whether a building is among `buildings`, however it is spelled. An empty list has all. */
export function createBuildingMatcher(buildings = []) {
  const keys = new Set(buildings.map(getBuildingKey));
  return building => keys.size === 0 || keys.has(getBuildingKey(building));
}

export function assertPeriod(record, fromField, toField) {
  const { [fromField]: from, [toField]: to } = record;
  if (from && to && to < from) {
    throw createFieldError(
      'period_reversed',
      toField,
      `${toField} ${to} is before ${fromField} ${from}`,
    );
  }
}

/** The notices that are in force on `today`, or will be. */
export const buildCurrentFilter = today => ({
  withdrawnAt: null,
  or: [{ toDate: null }, { toDate: { gte: today } }],
});

export const buildInForceQuery = today => ({
  filter: { ...buildCurrentFilter(today), fromDate: { lte: today } },
  sort: ['fromDate', 'createdAt', 'id'],
  isDescending: true,
});

export function getNoticeState({ withdrawnAt, fromDate, toDate }, today) {
  if (withdrawnAt) {
    return 'withdrawn';
  }
  if (toDate && toDate < today) {
    return 'ended';
  }
  return fromDate > today ? 'upcoming' : 'in-force';
}

export const isNoticeCurrent = (notice, today) =>
  ['in-force', 'upcoming'].includes(getNoticeState(notice, today));
