// The texts that screens and printed bills share. `formats` comes from printing/formats.js.
import { addDays } from '../core/time.js';
import { VALUE_SCALE } from '../meters/rules.js';
import { joinParts } from '../printing/formats.js';
import { sumWeights } from './shares.js';

export const formatMeasure = ({ formatNumber }, value, measureUnit) =>
  [formatNumber(value), measureUnit].filter(Boolean).join(' ');

/** A rate with what it is the price of, as in `$2.80 per m²`. */
export function describeRate({ t, formatRate }, terms) {
  const { basis, rateCents, measureUnit } = terms;
  return t(`charges.rateTexts.${basis}`, {
    rate: formatRate(rateCents),
    unit: measureUnit ?? t('charges.defaultUnit'),
  });
}

function describeDial({ t, formatNumber, formatDate }, dial) {
  const describeValue = (value, date) =>
    date
      ? t('meters.datedValue', {
          value: formatNumber(value),
          date: formatDate(date),
        })
      : formatNumber(value);
  return [
    t('meters.named', { serialNo: dial.serialNo }),
    `${describeValue(dial.fromValue, dial.fromDate)} → ${describeValue(dial.toValue, dial.toDate)}`,
  ];
}

function describePayerShare(formats, { spans, weight }, measureUnit) {
  const { t } = formats;
  const total = sumWeights(spans);
  if (weight === total) {
    return null;
  }
  return spans.length === 1
    ? t('charges.shareOfDays', { part: weight, total })
    : t('charges.shareOfUse', {
        part: formats.formatNumber(weight / VALUE_SCALE),
        total: formatMeasure(formats, total / VALUE_SCALE, measureUnit),
      });
}

/** Lists the `[label, text]` that show how a run computed `bill`. A fact that does not apply has no text. */
export function listCalculationFacts(formats, { calculation, payerShare }) {
  const { t, formatAmount, formatDate, formatMonth, formatNumber } = formats;
  if (!calculation) {
    return [];
  }
  if (calculation.basis === 'late') {
    const { period, item, percent, unpaidCents } = calculation;
    return [
      [t('charges.fields.overdueBill'), joinParts(formatMonth(period), item)],
      [
        t('charges.fields.rate'),
        t('charges.percentOf', {
          percent: formatNumber(percent),
          amount: formatAmount(unpaidCents),
        }),
      ],
    ];
  }
  const { basis, measure, measureUnit, quantity, discountPercent, dials } =
    calculation;
  const [{ fromDate, dayCount }] = payerShare.spans;
  const facts = {
    covers:
      !dials &&
      t('reports.range', {
        from: formatDate(fromDate),
        to: formatDate(addDays(fromDate, dayCount - 1)),
      }),
    area: basis === 'area' && formatMeasure(formats, measure, 'm²'),
    use: dials && formatMeasure(formats, measure, measureUnit),
    rate: describeRate(formats, calculation),
    quantity: quantity !== 1 && formatNumber(quantity),
    discount: discountPercent > 0 && `${formatNumber(discountPercent)}%`,
    share: describePayerShare(formats, payerShare, measureUnit),
  };
  return [
    ...(dials ?? []).map(dial => describeDial(formats, dial)),
    ...Object.entries(facts).map(([name, text]) => [
      t(`charges.fields.${name}`),
      text,
    ]),
  ];
}
