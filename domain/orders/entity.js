import { collectPhotoKeys } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getDayEnd, getDayStart } from '../core/time.js';
import { getResidentFields } from './callers.js';
import { redactOrder } from './redaction.js';
import {
  buildOverdueFilter,
  buildSupervisionFilter,
  buildWaitingFilter,
  canReadAllResidents,
  DUE_HOURS,
  FINAL_STATUSES,
  isUnbilled,
  OPEN_STATUSES,
  ORDER_TYPES,
  STATUS_GROUPS,
} from './rules.js';
import {
  buildSearchFilters,
  getOrderWords,
  listSearchTerms,
} from './search.js';

const DEADLINE_FILTERS = {
  overdue: buildOverdueFilter,
  supervision: buildSupervisionFilter,
  waiting: buildWaitingFilter,
};

const DEFAULTS = {
  unlinked: [],
  sourceLogEntryId: null,
  dueHours: DUE_HOURS,
  visitFrom: null,
  visitTo: null,
  isVisitReminded: false,
  holdUntil: null,
  holdReason: null,
  silencedUntil: null,
  callBackStatus: null,
  mergedIntoId: null,
  sourceReportId: null,
  repeatOfId: null,
  repeatCount: 0,
  costLines: [],
  costCents: 0,
  isChargeable: false,
  residentId: null,
  signature: null,
  billId: null,
  contractorId: null,
  contractorCalledAt: null,
  contractorArrivedAt: null,
  serviceRestoredAt: null,
};

const getDefaults = order =>
  order.labelWords
    ? DEFAULTS
    : {
        originalDueAt: order.dueAt,
        labelWords: getOrderWords(order),
        ...getResidentFields(order),
        ...DEFAULTS,
      };

const READER_ROLES = {
  repair: ['repair'],
  complaint: [],
  'public-area': ['repair', 'quality'],
  'equipment-repair': ['repair'],
  'quality-rectify': ['repair', 'quality'],
};

export const orders = defineEntity({
  name: 'orders',
  path: '/orders',
  getAudience: order => [
    'manager',
    'service',
    ...READER_ROLES[order.type],
    order.creatorId,
    ...order.holderIds,
  ],
  largeFields: ['events'],
  defaults: getDefaults,
  canReadAllFields: canReadAllResidents,
  redact: redactOrder,
  getClosedAt: order =>
    FINAL_STATUSES.includes(order.status) && !isUnbilled(order)
      ? order.statusChangedAt
      : null,
  getMediaKeys: order => collectPhotoKeys([order.events, order.source]),
  listSchema: defineObjectField({
    statusGroup: defineEnumField([
      ...Object.keys(STATUS_GROUPS),
      'open',
      ...Object.keys(DEADLINE_FILTERS),
    ]),
    type: defineEnumField(ORDER_TYPES),
    assigneeId: defineIdField(),
    areaId: defineIdField(),
    deviceId: defineIdField(),
    unitId: defineIdField(),
    contractorId: defineIdField(),
    sourceTaskId: defineIdField(),
    sourceRunId: defineIdField(),
    callBackStatus: defineEnumField(['due', 'unreached', 'done']),
    createdBefore: defineInstantField(),
    from: defineDateField(),
    to: defineDateField(),
    search: defineTextField(100),
  }),
  buildListQuery(
    { statusGroup, search, createdBefore, from, to, ...fields },
    { member, project, now },
  ) {
    const endTimes = [createdBefore, to && getDayEnd(to, project.timeZone)];
    const filter = {
      ...fields,
      createdAt: {
        gte: from ? getDayStart(from, project.timeZone) : undefined,
        lt: endTimes.filter(Boolean).sort()[0],
      },
      or: search ? buildSearchFilters(search, member) : undefined,
    };
    const searchTerms = search ? listSearchTerms(search) : undefined;
    if (!statusGroup || statusGroup === 'done') {
      return {
        filter: { ...filter, status: { in: STATUS_GROUPS[statusGroup] } },
        searchTerms,
        sort: ['createdAt', 'id'],
        isDescending: true,
      };
    }
    return {
      filter: {
        ...filter,
        closedAt: null,
        status: { in: STATUS_GROUPS[statusGroup] ?? OPEN_STATUSES },
        and: DEADLINE_FILTERS[statusGroup] && [
          DEADLINE_FILTERS[statusGroup](now),
        ],
      },
      searchTerms,
      sort: ['dueAt', 'id'],
    };
  },
});
