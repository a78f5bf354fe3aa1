// Each template takes the result of `createFormats` and plain records, and returns `{ title, html }`.
import { formatPhone } from '../accounts/phones.js';
import { formatUnitLabel, getBalanceCents } from '../billing/rules.js';
import { listCalculationFacts } from '../charges/descriptions.js';
import { sumCents } from '../money/money.js';
import { joinParts } from '../printing/formats.js';
import { html, renderFacts, renderTable } from '../printing/html.js';
import { INK, renderPage } from '../printing/page.js';
import { getDemand } from './accounts.js';
import {
  describeCharge,
  describeEntry,
  describeReceipt,
  describeStoredCharges,
  listBillLines,
} from './descriptions.js';

const PAGE_STYLE = `
  .total { display: flex; justify-content: space-between; gap: 16px; padding: 4px 8px; break-before: avoid; }
  .total span + span, time { white-space: nowrap; }
  table + .total { font-size: 18px; font-weight: 800; }
  .cancelled { padding: 8px 12px; border: 2px solid; color: ${INK.danger}; font-size: 16px; font-weight: 800; }
  .instructions { break-inside: avoid; }
  .instructions p { white-space: pre-line; }
  .signature { width: 60mm; margin: 18mm 0 0 auto; padding-top: 4px; border-top: 1px solid; text-align: center; break-before: avoid; }
`;

const renderSheets = ({ project, language }, title, bodies) =>
  renderPage({ project, language, title, bodies, style: PAGE_STYLE });

const renderFieldFacts = ({ t }, values, otherFacts = []) =>
  renderFacts(
    Object.entries(values)
      .map(([field, value]) => [t(`fees.fields.${field}`), value])
      .concat(otherFacts),
  );

/** A table whose columns are named by `textFields` and then `amountFields`. A number in `rows` is cents. */
const renderMoneyTable = (
  { t, formatAmount },
  textFields,
  amountFields,
  rows,
) =>
  renderTable(
    [...textFields, ...amountFields].map(field => ({
      label: t(`fees.fields.${field}`),
      isNumeric: amountFields.includes(field),
    })),
    rows
      .filter(Boolean)
      .map(cells =>
        cells.map(cell =>
          typeof cell === 'number' ? formatAmount(cell) : cell,
        ),
      ),
  );

const renderTotal = ({ formatAmount }, label, cents) =>
  html`<div class="total">
    <span>${label}</span><span>${formatAmount(cents)}</span>
  </div>`;

const renderSignature = ({ t }) =>
  html`<p class="signature">${t('fees.receipt.signature')}</p>`;

const renderInstructions = ({ t, project }, { paymentReference }) =>
  (project.paymentInstructions || paymentReference) &&
  html`<section class="instructions">
    <h2>${t('fees.fields.paymentInstructions')}</h2>
    ${project.paymentInstructions && html`<p>${project.paymentInstructions}</p>`}
    ${paymentReference && html`<p>${t('fees.notice.quoteReference')} <strong>${paymentReference}</strong></p>`}
  </section>`;

function renderReceipt(formats, receipt) {
  const { t } = formats;
  return [
    receipt.isCancelled &&
      html`<p class="cancelled">${t('fees.receipt.cancelledNote')}</p>`,
    renderFacts(receipt.facts),
    renderMoneyTable(
      formats,
      ['item'],
      ['amount'],
      receipt.lines.map(({ label, isCancelled, amountCents }) => [
        joinParts(label, isCancelled && t('fees.receipt.states.reversed')),
        amountCents,
      ]),
    ),
    renderTotal(formats, receipt.totalLabel, receipt.totalCents),
    receipt.balanceCents !== null &&
      renderTotal(
        formats,
        t('fees.receipt.balanceAfter'),
        receipt.balanceCents,
      ),
    receipt.isTemporary && html`<p>${t('fees.receipt.temporaryNote')}</p>`,
    !receipt.isCancelled && renderSignature(formats),
  ];
}

/** One sheet for each of `groups`, which are parameters of `describeReceipt`. */
export function renderReceiptPages(formats, groups) {
  const receipts = groups.map(group => describeReceipt(formats, group));
  const isUniform = receipts.every(({ title }) => title === receipts[0].title);
  return renderSheets(
    formats,
    isUniform ? receipts[0].title : formats.t('screens.Receipts'),
    receipts.map(receipt => [
      !isUniform && html`<h2>${receipt.title}</h2>`,
      renderReceipt(formats, receipt),
    ]),
  );
}

function renderBill(formats, { bill, payerBills = [], unit, resident }) {
  const { t, formatDate } = formats;
  const lines = listBillLines(formats, bill);
  const balance = lines.pop();
  return [
    bill.status === 'void' &&
      html`<p class="cancelled">
        ${t('fees.bills.voidReason', { reason: bill.voidReason ?? t('fees.entryKinds.proration') })}
      </p>`,
    renderFieldFacts(
      formats,
      {
        item: describeCharge(formats, bill),
        unit: formatUnitLabel(unit),
        payer: bill.debtorName,
        issuedOn: formatDate(bill.issuedOn),
        dueDate: formatDate(bill.dueDate),
      },
      listCalculationFacts(formats, bill),
    ),
    renderMoneyTable(
      formats,
      ['entry'],
      ['amount'],
      lines.map(({ label, amountCents }) => [label, amountCents]),
    ),
    renderTotal(formats, balance.label, balance.amountCents),
    payerBills.length > 1 &&
      renderTotal(
        formats,
        t('fees.bills.payerTotal', { billCount: payerBills.length }),
        sumCents(payerBills, getBalanceCents),
      ),
    balance.amountCents > 0 && renderInstructions(formats, resident),
  ];
}

/** One sheet for each `{ bill, unit, resident }` of `bills`. `payerBills` are those that go out with it. */
export const renderBillPages = (formats, bills) =>
  renderSheets(
    formats,
    formats.t('screens.BillDetail'),
    bills.map(bill => renderBill(formats, bill)),
  );

function renderStatement(formats, { statement, unit, resident }) {
  const { t, formatDate } = formats;
  const { from, to, openingCents, lines, closingCents } = statement;
  const renderDate = date => date && html`<time>${formatDate(date)}</time>`;
  return [
    renderFieldFacts(formats, {
      unit: formatUnitLabel(unit),
      payer: resident.name,
      from: from && formatDate(from),
      to: to && formatDate(to),
    }),
    renderMoneyTable(
      formats,
      ['date', 'entry'],
      ['amount', 'runningBalance'],
      [
        [renderDate(from), t('fees.statement.opening'), '', openingCents],
        ...lines.map(line => [
          renderDate(line.date),
          joinParts(
            describeEntry(formats, line),
            describeStoredCharges(formats, line.note),
          ),
          line.amountCents,
          line.balanceCents,
        ]),
      ],
    ),
    renderTotal(formats, t('fees.statement.closing'), closingCents),
    html`<p>${t('fees.statement.signHint')}</p>`,
    renderInstructions(formats, resident),
  ];
}

/** One sheet for each `{ statement, unit, resident }` of `statements`. `statement` comes from `readStatement`. */
export const renderStatementPages = (formats, statements) =>
  renderSheets(
    formats,
    formats.t('screens.Statement'),
    statements.map(statement => renderStatement(formats, statement)),
  );

function renderNotice(formats, { account, unit, collector }, today) {
  const { t, formatDate, formatAmount } = formats;
  const { bills, heldCents, amountCents, payBy } = getDemand(account, today);
  return [
    renderFieldFacts(formats, {
      unit: formatUnitLabel(unit),
      payer: account.resident.name,
      date: formatDate(today),
      payBy: formatDate(payBy),
      contact: joinParts(collector?.name, formatPhone(collector?.phone)),
    }),
    html`<p>${t('fees.notice.opening')}</p>`,
    renderMoneyTable(
      formats,
      ['item', 'dueDate'],
      ['billed', 'received', 'balance'],
      [
        ...bills.map(bill => [
          describeCharge(formats, bill),
          html`<time>${formatDate(bill.dueDate)}</time>`,
          bill.amountCents,
          bill.paidCents,
          getBalanceCents(bill),
        ]),
        heldCents > 0 && [t('fees.notice.held'), '', '', heldCents, -heldCents],
      ],
    ),
    renderTotal(formats, t('fees.fields.total'), amountCents),
    account.creditCents > 0 &&
      html`<p>
        ${t('fees.notice.credit', { amount: formatAmount(account.creditCents) })}
      </p>`,
    renderInstructions(formats, account.resident),
    html`<p>${t('fees.notice.closing')}</p>`,
    renderSignature(formats),
  ];
}

/** One sheet for each `{ account, unit, collector? }` of `notices`. `account` comes from `createAccountReader`. */
export const renderDemandNotices = (formats, notices, today) =>
  renderSheets(
    formats,
    formats.t('fees.notice.title'),
    notices.map(notice => renderNotice(formats, notice, today)),
  );
