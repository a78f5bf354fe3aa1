import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { MAX_AMOUNT_CENTS, sumCents } from '../money/money.js';
import { getUnitResident } from '../units/residents.js';

export const MAX_COST_LINE_COUNT = 30;

/** A signature is an SVG path of `M` and `L` commands with whole coordinates inside this size. */
export const SIGNATURE_SIZE = { width: 600, height: 240 };
export const MAX_SIGNATURE_LENGTH = 20_000;

export const COST_FIELDS = {
  costLines: defineArrayField(
    defineObjectField({
      label: defineTextField(120).required(),
      amountCents: defineIntegerField(0, MAX_AMOUNT_CENTS).required(),
    }).required(),
    MAX_COST_LINE_COUNT,
  ),
  isChargeable: defineBooleanField(),
  residentId: defineIdField(),
  signature: defineTextField(MAX_SIGNATURE_LENGTH).matches(/^M[ML\d ]+$/),
};

function assertCosts({ unitId, isChargeable, costCents }) {
  if (costCents > MAX_AMOUNT_CENTS) {
    throw createFieldError(
      'amount_too_large',
      'costLines',
      `costLines exceed ${MAX_AMOUNT_CENTS} cents`,
    );
  }
  if (isChargeable && costCents === 0) {
    throw createFieldError(
      'charge_needs_amount',
      'costLines',
      'isChargeable needs costLines with an amount',
    );
  }
  if (isChargeable && !unitId) {
    throw createFieldError(
      'charge_needs_unit',
      'unitId',
      'isChargeable needs an order with a unit',
    );
  }
}

/**
 * Checks the costs in a `complete` payload, and returns the order's fields for them. Rework that
 * names no costs keeps the earlier ones, and an unchanged total keeps its signature.
 */
export function* resolveCosts({ records, receivedAt }, order, payload) {
  const {
    costLines = order.costLines,
    isChargeable = !payload.costLines && order.isChargeable,
  } = payload;
  const costCents = sumCents(costLines);
  const unitId = order.unitId ?? ((isChargeable && payload.unitId) || null);
  const unit =
    isChargeable &&
    unitId &&
    (yield* records.getReferenced('units', unitId, 'unitId'));
  // An assignee's device may hold no residents.
  if (unit && payload.residentId && receivedAt) {
    yield* getUnitResident({ records }, unit, payload.residentId);
  }
  const signature =
    payload.signature ??
    (costCents === order.costCents ? order.signature : null);
  const fields = {
    unitId,
    costLines,
    costCents,
    isChargeable,
    residentId: isChargeable ? (payload.residentId ?? order.residentId) : null,
    signature: isChargeable ? signature : null,
  };
  assertCosts(fields);
  return fields;
}
