import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import { formatDate } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import {
  createPrintablePage,
  html,
  renderFacts,
  renderTable,
} from '../../../utils/printablePage.js';
import { joinParts } from '../../../utils/text.js';
import { formatCharge } from './feeText.js';

const PAGE_STYLE = `
  .total { display: flex; justify-content: space-between; padding: 4px 8px; }
  table + .total { font-size: 18px; font-weight: 800; }
  .signature { width: 60mm; margin: 22mm 0 0 auto; padding-top: 4px; border-top: 1px solid; text-align: center; }
`;

const createColumns = (...amountFields) => [
  { label: t('fees.fields.item') },
  ...amountFields.map(field => ({
    label: t(`fees.fields.${field}`),
    isNumeric: true,
  })),
];

const renderTotal = (label, value) =>
  html`<div class="total"><span>${label}</span><span>${value}</span></div>`;

const createSignedPage = (project, title, ...sheets) =>
  createPrintablePage({
    project,
    title,
    style: PAGE_STYLE,
    bodies: sheets.map(
      sections =>
        html`${sections}
          <p class="signature">${t('fees.receipt.signature')}</p>`,
    ),
  });

/** `receipt` comes from useReceipt. */
export const createReceiptPage = (project, receipt) =>
  createSignedPage(project, receipt.title, [
    renderFacts(receipt.facts),
    renderTable(
      createColumns('amount'),
      receipt.lines.map(({ share, label }) => [
        joinParts(label, share.reversalId && t('fees.receipt.states.reversed')),
        formatAmount(share.amountCents, project),
      ]),
    ),
    renderTotal(t('fees.fields.total'), receipt.total),
    receipt.balance && renderTotal(...receipt.balance),
    receipt.isTemporary && html`<p>${t('fees.receipt.temporaryNote')}</p>`,
  ]);

const renderNotice = (project, { unit, bills, collector, today }) => [
  renderFacts([
    [t('fees.fields.unit'), formatUnitLabel(unit)],
    [t('fees.fields.ownerName'), unit.ownerName],
    [t('fees.fields.date'), formatDate(today)],
    [t('fees.fields.contact'), joinParts(collector?.name, collector?.phone)],
  ]),
  html`<p>${t('fees.notice.opening')}</p>`,
  renderTable(
    createColumns('billed', 'received', 'balance'),
    bills.map(bill => [
      formatCharge(bill),
      ...[bill.amountCents, bill.paidCents, getBalanceCents(bill)].map(cents =>
        formatAmount(cents, project),
      ),
    ]),
  ),
  renderTotal(
    t('fees.fields.total'),
    formatAmount(sumCents(bills, getBalanceCents), project),
  ),
  html`<p>${t('fees.notice.closing')}</p>`,
];

export const createDemandNotices = (project, notices) =>
  createSignedPage(
    project,
    t('fees.notice.title'),
    ...notices.map(notice => renderNotice(project, notice)),
  );
