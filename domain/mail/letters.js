// Renders deliveries from the current records, for the server's mail and its printed batch.
import { compareBillsByAge } from '../billing/rules.js';
import { getTrackingPath } from '../inbox/rules.js';
import { getMailLanguage } from '../inbox/settings.js';
import { getDemand } from '../ledger/accounts.js';
import { getToday } from '../ledger/entries.js';
import { findByValues } from '../ledger/lookups.js';
import {
  renderBillPages,
  renderDemandNotices,
  renderReceiptPages,
  renderStatementPages,
} from '../ledger/printedPages.js';
import { readStatement } from '../ledger/statement.js';
import { getTranslator } from '../locales/translators.js';
import { isNoticeCurrent } from '../notices/rules.js';
import { getSurvivingOrder } from '../orders/events.js';
import { createFormats } from '../printing/formats.js';
import { renderNoticePages, renderOrderLetters } from './printedPages.js';
import { hasOrderUpdate, loadAccounts } from './recipients.js';

function* loadAddressee({ records }, { residentId }) {
  const resident = yield* records.get('residents', residentId);
  return { resident, unit: yield* records.get('units', resident.unitId) };
}

function* loadReceiptGroup(context, groupId, residentId) {
  const { records } = context;
  // A group may span accounts, and a message holds only its addressee's.
  const receipts = yield* records.find('receipts', {
    filter: { groupId, residentId },
    sort: ['receiptNo', 'id'],
  });
  const findLinked = (entity, field) =>
    findByValues(
      context,
      entity,
      'id',
      receipts.flatMap(receipt => receipt[field] ?? []),
    );
  return {
    receipts,
    exceptions: yield* findLinked('paymentExceptions', 'id'),
    reversals: yield* findLinked('receipts', 'reversalId'),
    recorderName: (yield* records.get('members', receipts[0].recorderId))?.name,
  };
}

const defineOrderLetter = kind => ({
  *loadSheets(context, { addressee, recordIds: [callerId] }, mailing) {
    const { records, publicUrl, at } = context;
    const link = yield* records.get('trackingLinks', callerId);
    const order = yield* getSurvivingOrder(
      context,
      yield* records.get('orders', mailing.sourceId),
    );
    return hasOrderUpdate(order, kind, at)
      ? [{ addressee, order, trackingUrl: publicUrl + getTrackingPath(link) }]
      : [];
  },
  renderSheets: (formats, sheets) => renderOrderLetters(formats, kind, sheets),
});

/**
 * By kind: `loadSheets(context, delivery, mailing)` returns the template's items for one addressee,
 * or none if the letter no longer applies. `renderSheets(formats, sheets, today)` is the template.
 */
const LETTERS = {
  bill: {
    *loadSheets(context, delivery) {
      const addressee = yield* loadAddressee(context, delivery);
      const bills = yield* findByValues(
        context,
        'bills',
        'id',
        delivery.recordIds,
        { residentId: delivery.residentId },
      );
      const payerBills = bills
        .filter(({ status }) => status !== 'void')
        .sort(compareBillsByAge);
      return payerBills.map(bill => ({ bill, payerBills, ...addressee }));
    },
    renderSheets: renderBillPages,
  },

  receipt: {
    *loadSheets(context, { recordIds, residentId }) {
      const groups = [];
      for (const groupId of recordIds) {
        groups.push(yield* loadReceiptGroup(context, groupId, residentId));
      }
      return groups;
    },
    renderSheets: renderReceiptPages,
  },

  statement: {
    *loadSheets(context, delivery, { fromDate, toDate }) {
      const statement = yield* readStatement(context, delivery.residentId, {
        from: fromDate,
        to: toDate,
      });
      return [{ statement, ...(yield* loadAddressee(context, delivery)) }];
    },
    renderSheets: renderStatementPages,
  },

  demand: {
    *loadSheets(context, delivery) {
      const { resident, unit } = yield* loadAddressee(context, delivery);
      const [account] = yield* loadAccounts(context, [resident]);
      const { collectorId } =
        account.bills.find(bill => bill.collectorId) ?? {};
      const collector =
        collectorId && (yield* context.records.get('members', collectorId));
      return getDemand(account, getToday(context)).amountCents > 0
        ? [{ account, unit, collector }]
        : [];
    },
    renderSheets: renderDemandNotices,
  },

  notice: {
    *loadSheets(context, { addressee }, { sourceId }) {
      const notice = yield* context.records.get('notices', sourceId);
      return isNoticeCurrent(notice, getToday(context))
        ? [{ notice, addressee }]
        : [];
    },
    renderSheets: (formats, sheets) =>
      renderNoticePages(
        formats,
        sheets[0].notice,
        sheets.map(({ addressee }) => addressee),
      ),
  },

  visit: defineOrderLetter('visit'),
  completion: defineOrderLetter('completion'),
};

/**
 * Returns one `{ title, html }` with the sheets of `deliveries`, or null if none of them
 * still applies. `context.publicUrl` is the origin of tracking links.
 */
export function* renderDeliveries(context, mailing, deliveries) {
  const { project } = context;
  const { loadSheets, renderSheets } = LETTERS[mailing.kind];
  const sheets = [];
  for (const delivery of deliveries) {
    sheets.push(...(yield* loadSheets(context, delivery, mailing)));
  }
  const language = getMailLanguage(project);
  const formats = createFormats(
    getTranslator(language),
    project,
    `${language}-${project.country}`,
  );
  return sheets.length > 0
    ? renderSheets(formats, sheets, getToday(context))
    : null;
}
