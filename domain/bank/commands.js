import { FINANCE_ROLES } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
} from '../core/fields.js';
import { loadByIds } from '../ledger/lookups.js';
import {
  defineAmountField,
  formatNeutralMoney,
  sumCents,
} from '../money/money.js';
import { postReceipt } from '../payments/receipts.js';
import { assertUnitIsActive } from '../units/archiving.js';
import { getPayer, loadResidentsByUnit } from '../units/payers.js';
import {
  describeParts,
  getUnpostedCents,
  isLineOpen,
  toPart,
} from './entities.js';
import { describeUnmatched } from './matching/decision.js';
import { findEnteredTransfers } from './matching/enteredTransfers.js';
import { rematchLines, rememberPayers } from './payers.js';

export const MAX_LINE_COUNT = 5000;
export const MAX_PART_COUNT = 50;
const BATCH_LINE_COUNT = 100;
const MAX_REFERENCE_LENGTH = 100;

const ACCOUNT_FIELDS = { unitId: defineIdField(), residentId: defineIdField() };

/** Returns a Map of the `entity` records with `ids`, which the payload has at `path`. */
function* loadReferenced(context, entity, ids, path) {
  const found = yield* loadByIds(context, entity, ids);
  const missingId = ids.find(id => !found.has(id));
  if (missingId) {
    throw createFieldError(
      'reference_not_found',
      path,
      `${path} names ${missingId}, which is not among this project's ${entity}`,
    );
  }
  return found;
}

/** The `{ unitId?, residentId?, amountCents }` among which `request` divides what is unposted of `line`. */
function listRequestedParts({ id, version, unitId, residentId, parts }, line) {
  if ((version ?? line.version) !== line.version) {
    throw new DomainError(
      'version_conflict',
      `version ${version} of line ${id} is stale; the current version is ${line.version}`,
    );
  }
  if (line.status === 'ignored') {
    throw new DomainError('bank_line_ignored', `line ${id} has status ignored`);
  }
  const amountCents = getUnpostedCents(line);
  if (parts) {
    if (sumCents(parts) !== amountCents) {
      throw new DomainError(
        'split_total_differs',
        `the parts of line ${id} add up to ${sumCents(parts)}, not to ${amountCents}`,
      );
    }
    return parts;
  }
  if (!unitId && !residentId && !line.residentId) {
    throw new DomainError(
      'bank_line_unmatched',
      `line ${id} is unmatched, and needs a unitId or a residentId`,
    );
  }
  const keepsMatch = !residentId && (unitId ?? line.unitId) === line.unitId;
  return [
    {
      unitId,
      residentId: keepsMatch ? line.residentId : residentId,
      amountCents,
    },
  ];
}

/** A posted line may be sent again, unless `request` names an account that it was not posted to. */
function assertSameAccounts(request, line) {
  const isPosted = ({ unitId, residentId }) =>
    line.parts.some(
      part =>
        part.unitId === (unitId ?? part.unitId) &&
        part.residentId === (residentId ?? part.residentId),
    );
  if (!(request.parts ?? [request]).every(isPosted)) {
    throw new DomainError(
      'bank_line_posted',
      `line ${line.id} is posted to another account`,
    );
  }
}

/** Returns `getAccount(part, date)` for `parts`: its resident, or else its unit's owner on `date`. */
function* loadAccounts(context, parts) {
  const residentIds = parts.flatMap(({ residentId }) => residentId ?? []);
  const residents = yield* loadReferenced(
    context,
    'residents',
    residentIds,
    'lines',
  );
  const unitIds = parts.map(
    part => part.unitId ?? residents.get(part.residentId).unitId,
  );
  const units = yield* loadReferenced(context, 'units', unitIds, 'lines');
  units.forEach(unit => assertUnitIsActive(unit, 'lines'));
  const residentsByUnit = yield* loadResidentsByUnit(
    context,
    parts.flatMap(({ unitId, residentId }) => (residentId ? [] : unitId)),
  );
  return ({ unitId, residentId }, date) => {
    const resident =
      residents.get(residentId) ?? getPayer(residentsByUnit.get(unitId), date);
    if (resident.unitId !== (unitId ?? resident.unitId)) {
      throw createFieldError(
        'reference_not_found',
        'lines',
        `residentId ${residentId} is not a resident of unit ${unitId}`,
      );
    }
    return resident;
  };
}

/** Posts the lines of `requests`, and adds them to `summary`. Returns the lines that it changed. */
function* postBatch(context, requests, summary) {
  const { records, createId } = context;
  const ids = requests.map(({ id }) => id);
  const lines = yield* loadReferenced(context, 'bankLines', ids, 'lines');
  const partsByLine = new Map();
  for (const request of requests) {
    const line = lines.get(request.id);
    if (line.status === 'posted') {
      assertSameAccounts(request, line);
      summary.alreadyPostedCount++;
    } else {
      partsByLine.set(line, listRequestedParts(request, line));
    }
  }
  const getAccount = yield* loadAccounts(
    context,
    [...partsByLine.values()].flat(),
  );
  const payments = [...partsByLine].flatMap(([line, parts]) =>
    parts.map(part => {
      const resident = getAccount(part, line.date);
      return {
        ...part,
        line,
        resident,
        residentId: resident.id,
        date: line.date,
      };
    }),
  );
  const links = yield* findEnteredTransfers(context, payments);
  const postedLines = [];
  for (const line of partsByLine.keys()) {
    const linePayments = payments.filter(payment => payment.line === line);
    const parts = [...line.parts];
    for (const payment of linePayments) {
      const receipts = links.get(payment) ?? [
        yield* postReceipt(context, payment.resident, {
          id: createId(),
          amountCents: payment.amountCents,
          method: 'bank-transfer',
          paidOn: line.date,
          reference:
            [...(line.text ?? line.payerName ?? '')]
              .slice(0, MAX_REFERENCE_LENGTH)
              .join('') || null,
        }),
      ];
      parts.push(...receipts.map(toPart));
    }
    const fields = describeParts(parts);
    const postedCents = sumCents(
      linePayments.filter(payment => !links.has(payment)),
    );
    const reason =
      line.residentId && line.residentId === fields.residentId
        ? line.reason
        : 'chosen';
    summary[postedCents > 0 ? 'postedCount' : 'linkedCount']++;
    summary.totalCents += postedCents;
    postedLines.push(
      records.revise('bankLines', line, {
        ...fields,
        status: 'posted',
        reason: postedCents > 0 ? reason : 'entered',
      }),
    );
  }
  return postedLines;
}

/**
 * Makes a receipt, dated by the bank, of each line or of each of its `parts`, unless that transfer was
 * entered by hand. Responds with `{ postedCount, linkedCount, alreadyPostedCount, totalCents }`.
 */
export const postBankLines = defineCommand({
  name: 'postBankLines',
  path: '/bank-lines/post',
  entity: 'bankLines',
  resultEntity: null,
  roles: FINANCE_ROLES,
  schema: defineObjectField({
    lines: defineArrayField(
      defineObjectField({
        id: defineIdField().required(),
        version: defineIntegerField(1, 2 ** 31 - 1),
        ...ACCOUNT_FIELDS,
        parts: defineArrayField(
          defineObjectField({
            ...ACCOUNT_FIELDS,
            unitId: defineIdField().required(),
            amountCents: defineAmountField().required(),
          }).required(),
          MAX_PART_COUNT,
        ),
      }).required(),
      MAX_LINE_COUNT,
    ).required(),
  }),
  *run(context) {
    const { records, payload, project } = context;
    const summary = {
      postedCount: 0,
      linkedCount: 0,
      alreadyPostedCount: 0,
      totalCents: 0,
    };
    const postedLines = [];
    let batch = [];
    for (const request of payload.lines) {
      // A repeated line goes into the next batch, which finds it posted.
      if (
        batch.length === BATCH_LINE_COUNT ||
        batch.some(({ id }) => id === request.id)
      ) {
        postedLines.push(...(yield* postBatch(context, batch, summary)));
        yield* records.flush();
        batch = [];
      }
      batch.push(request);
    }
    postedLines.push(...(yield* postBatch(context, batch, summary)));
    yield* rememberPayers(context, postedLines);
    if (summary.postedCount > 0) {
      addAuditEntry(context, 'bankLinesPosted', {
        count: summary.postedCount,
        amount: formatNeutralMoney(summary.totalCents, project.currency),
      });
    }
    return summary;
  },
});

/** Marks lines as not a fee or, if `isIgnored` is false, matches them again. */
export const ignoreBankLines = defineCommand({
  name: 'ignoreBankLines',
  path: '/bank-lines/ignore',
  entity: 'bankLines',
  resultEntity: null,
  roles: FINANCE_ROLES,
  schema: defineObjectField({
    lineIds: defineArrayField(
      defineIdField().required(),
      MAX_LINE_COUNT,
    ).required(),
    isIgnored: defineBooleanField(),
  }),
  *run(context) {
    const { records, project, payload } = context;
    const { lineIds, isIgnored = true } = payload;
    const found = [
      ...(yield* loadReferenced(
        context,
        'bankLines',
        lineIds,
        'lineIds',
      )).values(),
    ];
    const posted = found.find(({ status }) => status === 'posted');
    if (posted) {
      throw new DomainError(
        'bank_line_posted',
        `line ${posted.id} has status posted`,
      );
    }
    const lines = found.filter(line => isLineOpen(line) === isIgnored);
    if (isIgnored) {
      lines.forEach(line =>
        records.revise('bankLines', line, {
          ...describeUnmatched('notFee'),
          status: 'ignored',
        }),
      );
    } else {
      yield* rematchLines(context, lines);
    }
    if (lines.length > 0) {
      addAuditEntry(
        context,
        isIgnored ? 'bankLinesIgnored' : 'bankLinesReopened',
        {
          count: lines.length,
          amount: formatNeutralMoney(
            sumCents(lines, getUnpostedCents),
            project.currency,
          ),
        },
      );
    }
    return { lineCount: lines.length };
  },
});
