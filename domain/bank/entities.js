import { FINANCE_ROLES } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { buildContainsFilters } from '../core/text.js';
import { sumCents } from '../money/money.js';

export const LINE_STATUSES = ['matched', 'unmatched', 'posted', 'ignored'];

export const isLineOpen = ({ status }) =>
  status === 'matched' || status === 'unmatched';

/** What no receipt holds of a line. It is a part only after one receipt of a split was reversed. */
export const getUnpostedCents = ({ amountCents, parts }) =>
  amountCents - sumCents(parts);

export const listUnitIds = ({ unitId, parts }) =>
  unitId ? [unitId] : [...new Set(parts.map(part => part.unitId))];

export const toPart = ({ id, receiptNo, unitId, residentId, amountCents }) => ({
  receiptId: id,
  receiptNo,
  unitId,
  residentId,
  amountCents,
});

/** The fields of a line that has `parts`. A split line has no single account. */
export function describeParts(parts) {
  const getShared = field =>
    parts.every(part => part[field] === parts[0][field])
      ? (parts[0]?.[field] ?? null)
      : null;
  return {
    parts,
    receiptIds: parts.map(({ receiptId }) => receiptId),
    unitId: getShared('unitId'),
    residentId: getShared('residentId'),
  };
}

/**
 * One incoming transfer, in the files `statementIds`. `evidence` lists whom its text names, `reason`
 * says why it has its status, and `parts` are its receipts.
 */
export const bankLines = defineEntity({
  name: 'bankLines',
  path: '/bank-lines',
  readRoles: FINANCE_ROLES,
  getAudience: () => FINANCE_ROLES,
  getClosedAt: line => (isLineOpen(line) ? null : line.updatedAt),
  listSchema: defineObjectField({
    status: defineEnumField(LINE_STATUSES),
    statementId: defineIdField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, statementId, search }) => ({
    filter: {
      status,
      statementIds: { overlaps: statementId && [statementId] },
      or: search && buildContainsFilters(['payerName', 'text'], search),
    },
    sort: ['date', 'rowNumber', 'id'],
  }),
});

/** An imported file: the count and the sum of its money in, and how its layout was read. */
export const bankStatements = defineEntity({
  name: 'bankStatements',
  path: '/bank-statements',
  readRoles: FINANCE_ROLES,
  getAudience: () => FINANCE_ROLES,
});

/** The accounts `residentIds` to which a payer's lines were posted. Its id is their `payerId`. */
export const bankPayers = defineEntity({
  name: 'bankPayers',
  isSynced: false,
  getAudience: () => [],
});
