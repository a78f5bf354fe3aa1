import {
  getDecimalCount,
  MAX_AMOUNT_CENTS,
} from '@estatecrew/domain/money/money.js';
import { parseNumberText, toNumberText } from '../../../utils/formNumbers.js';
import { formatNumberInput, parseAmountField } from '../../../utils/money.js';

export const LATE_FEE_NUMBERS = ['graceDays', 'percent', 'capPercent'];

const mapLateFeeNumbers = getValue =>
  Object.fromEntries(LATE_FEE_NUMBERS.map(name => [name, getValue(name)]));

function formatRateInput(rateCents, { currency }) {
  const decimalCount = getDecimalCount(currency);
  return formatNumberInput(
    (rateCents / 10 ** decimalCount)
      .toFixed(decimalCount + 2)
      .replace(/\.?00?$/, ''),
  );
}

/** A rate has two decimals more than the currency. */
const parseRate = (text, path, { currency }) =>
  parseAmountField({ [path]: text }, path, {
    currency,
    decimalCount: getDecimalCount(currency) + 2,
    max: MAX_AMOUNT_CENTS * 100,
    allowsZero: true,
  }) / 100;

/** The form's values for the fields of `charge`. `defaults` are `{ period, lateFeeName }`. */
export function toChargeValues(charge, project, defaults) {
  const { rates, buildings, unitIds, lateFee } = charge;
  return {
    name: charge.name ?? '',
    basis: charge.basis ?? 'fixed',
    measureUnit: charge.measureUnit ?? 'm³',
    intervalMonths: charge.intervalMonths ?? 1,
    dueDay: toNumberText(charge.dueDay ?? 15),
    payerRole: charge.payerRole ?? 'owner',
    rates: rates?.map(({ fromPeriod, rateCents }) => ({
      fromPeriod,
      rateCents: formatRateInput(rateCents, project),
    })) ?? [{ fromPeriod: defaults.period, rateCents: '' }],
    scope: (buildings ?? unitIds) ? 'chosen' : 'all',
    buildings: buildings ?? [],
    units: { ids: unitIds ?? [] },
    hasLateFee: Boolean(lateFee),
    lateFee: {
      ...mapLateFeeNumbers(name => toNumberText(lateFee?.[name])),
      name: lateFee?.name ?? defaults.lateFeeName,
    },
  };
}

export function toChargePayload(values, project) {
  const { name, basis, intervalMonths, payerRole, lateFee } = values;
  const isChosen = values.scope === 'chosen';
  return {
    name,
    basis,
    intervalMonths,
    payerRole,
    measureUnit: basis === 'meter' ? values.measureUnit : null,
    rates: values.rates.map(({ fromPeriod, rateCents }, index) => ({
      fromPeriod,
      rateCents: parseRate(rateCents, `rates[${index}].rateCents`, project),
    })),
    dueDay: parseNumberText(values.dueDay, 'dueDay'),
    buildings: isChosen ? values.buildings : null,
    unitIds: isChosen ? values.units.ids : null,
    lateFee: values.hasLateFee
      ? {
          ...mapLateFeeNumbers(field =>
            parseNumberText(lateFee[field], `lateFee.${field}`),
          ),
          name: lateFee.name,
        }
      : null,
  };
}
