import { findByValues, groupByField, loadByIds } from '../ledger/lookups.js';
import { describeParts } from './entities.js';
import { describeUnmatched, loadMatchDecider } from './matching/decision.js';

/** Stores the match that the evidence of each of `lines` now supports. */
export function* rematchLines(context, lines) {
  const decideMatch = yield* loadMatchDecider(context, lines);
  for (const line of lines) {
    const match = line.wasReversed
      ? describeUnmatched('reversed')
      : decideMatch(line);
    if (Object.keys(match).some(field => match[field] !== line[field])) {
      context.records.revise('bankLines', line, match);
    }
  }
}

function* rematchPayers(context, payerIds) {
  const lines = yield* findByValues(context, 'bankLines', 'payerId', payerIds, {
    closedAt: null,
  });
  yield* rematchLines(context, lines);
}

/** Remembers the accounts of the posted `lines` for their payers, and matches those payers' open lines again. */
export function* rememberPayers(context, lines) {
  const { records } = context;
  const linesByPayer = groupByField(
    lines.filter(({ payerId }) => payerId),
    'payerId',
  );
  const payers = yield* loadByIds(context, 'bankPayers', [
    ...linesByPayer.keys(),
  ]);
  const changedIds = [];
  for (const [id, payerLines] of linesByPayer) {
    const payer = payers.get(id);
    const residentIds = [
      ...new Set([
        ...(payer?.residentIds ?? []),
        ...payerLines.flatMap(({ parts }) =>
          parts.map(part => part.residentId),
        ),
      ]),
    ];
    if (residentIds.length !== payer?.residentIds.length) {
      changedIds.push(id);
      if (payer) {
        records.update('bankPayers', payer, { residentIds });
      } else {
        records.insert('bankPayers', { id, residentIds });
      }
    }
  }
  yield* rematchPayers(context, changedIds);
}

/** Reversing a line's receipt unmatches the line, and unlinks its payer from that account. */
export const unmatchReversedLine = {
  entity: 'receipts',
  *run(context, receipt, previous) {
    const { records } = context;
    if (
      !receipt.reversalId ||
      previous?.reversalId ||
      receipt.method !== 'bank-transfer'
    ) {
      return;
    }
    const [line] = yield* records.find('bankLines', {
      filter: { receiptIds: { overlaps: [receipt.id] } },
    });
    if (!line) {
      return;
    }
    records.revise('bankLines', line, {
      ...describeParts(
        line.parts.filter(({ receiptId }) => receiptId !== receipt.id),
      ),
      ...describeUnmatched('reversed'),
      wasReversed: true,
    });
    const payer =
      line.payerId && (yield* records.get('bankPayers', line.payerId));
    if (payer) {
      records.update('bankPayers', payer, {
        residentIds: payer.residentIds.filter(id => id !== receipt.residentId),
      });
      yield* rematchPayers(context, [payer.id]);
    }
  },
};
