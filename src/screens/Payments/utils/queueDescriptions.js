import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import { formatDate } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatAmount, formatNumberInput } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import {
  findUnitLabel,
  formatCharge,
  formatMethod,
  formatStoredCharges,
  formatVisit,
} from '../../../components/records/fees/feeText.js';

const FORM_SCREENS = {
  createUnit: 'UnitForm',
  editUnit: 'UnitForm',
  createResident: 'ResidentForm',
  editResident: 'ResidentForm',
  createBill: 'BillForm',
  editBill: 'BillForm',
};

function editItem({ op, localId }) {
  const screen = FORM_SCREENS[op];
  if (screen) {
    openScreen(screen, { localId });
  }
  return Boolean(screen);
}

function describeItem({ payload, seenRecord }, { records, project }) {
  const fields = { ...seenRecord, ...payload };
  const { amountCents, method, period, room, unitId } = fields;
  return {
    subtitle: room ? formatUnitLabel(fields) : findUnitLabel(records, unitId),
    lines: [
      period && formatCharge(fields),
      joinParts(
        amountCents && project && formatAmount(amountCents, project),
        method && formatMethod(fields),
        fields.receiptNo ?? fields.temporaryReceiptNo,
      ),
      payload.outcome && formatVisit(payload),
      joinParts(payload.ownerName, payload.ownerPhone, payload.ownerEmail),
      joinParts(payload.name, payload.phone, payload.email),
      formatStoredCharges(payload.description),
      payload.paymentInstructions,
      joinParts(
        records.members.get(payload.collectorId)?.name,
        ...(payload.buildings ?? []),
      ),
      payload.reference,
      payload.reason,
      payload.note,
    ],
  };
}

const labelFields = texts =>
  Object.fromEntries(
    Object.entries(texts).map(([field, text]) => [
      t(`fees.fields.${field}`),
      text,
    ]),
  );

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'units',
    describeItem,
    editItem,
    describeRecord: (unit, { records }) =>
      labelFields({
        unit: formatUnitLabel(unit),
        ownerName: unit.ownerName,
        ownerPhone: unit.ownerPhone,
        ownerEmail: unit.ownerEmail,
        area: records.areas.get(unit.areaId)?.name,
        note: unit.note,
        floorAreaM2: formatNumberInput(unit.floorAreaM2),
      }),
  },
  {
    entity: 'bills',
    describeItem,
    editItem,
    describeRecord: (bill, { records, project }) =>
      labelFields({
        item: formatCharge(bill),
        amount: formatAmount(bill.amountCents, project),
        payer: bill.debtorName,
        dueDate: formatDate(bill.dueDate),
        status: t(`fees.statuses.${bill.status}`),
        collector: records.members.get(bill.collectorId)?.name,
      }),
  },
  {
    entity: 'paymentExceptions',
    describeItem,
    describeRecord: (exception, { project }) =>
      labelFields({
        applied: formatAmount(exception.appliedCents, project),
        refunded: formatAmount(exception.refundedCents, project),
      }),
  },
  {
    entity: 'residents',
    describeItem,
    editItem,
    describeRecord: ({ name, role, phone, email, fromDate, toDate }) =>
      labelFields({
        payer: joinParts(name, t(`unitResidents.roles.${role}`)),
        ownerPhone: phone,
        ownerEmail: email,
        from: fromDate && formatDate(fromDate),
        to: toDate && formatDate(toDate),
      }),
  },
  {
    entity: 'projects',
    describeItem,
    describeRecord: ({ paymentInstructions }) =>
      labelFields({ paymentInstructions }),
  },
  { entity: 'receipts', describeItem },
  { entity: 'payments', describeItem },
  { entity: 'visits', describeItem },
];
