import { describeRate } from '@estatecrew/domain/charges/descriptions.js';
import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { t } from 'i18next';
import { formatShortMonth } from '../../../utils/dates.js';
import { getNumberLocale } from '../../../utils/money.js';
import { formatList } from '../../../utils/text.js';
import { joinParts } from '../../../utils/text.js';

export const formatChargeRate = (charge, rateCents, project) =>
  describeRate(createFormats(t, project, getNumberLocale()), {
    ...charge,
    rateCents,
  });

const describeScope = ({ buildings, unitIds }) =>
  joinParts(
    buildings && formatList(buildings),
    unitIds?.length > 0 && t('fees.units.count', { count: unitIds.length }),
  ) || t('charges.scopes.all');

/** The texts of a charge's terms, by the name of their label in `charges.fields`. */
export const describeTerms = charge => ({
  basis: t(`charges.bases.${charge.basis}`),
  intervalMonths: t(`charges.intervals.${charge.intervalMonths}`),
  dueDay: String(charge.dueDay),
  payerRole: t(`unitResidents.roles.${charge.payerRole}`),
  scope: describeScope(charge),
  lateFee: charge.lateFee
    ? t('charges.lateFeeTerms', { replace: { ...charge.lateFee } })
    : t('common.none'),
});

export const listTermFacts = charge =>
  Object.entries(describeTerms(charge)).map(([name, text]) => [
    t(`charges.fields.${name}`),
    text,
  ]);

export const listRateFacts = (charge, project) =>
  charge.rates.map(({ fromPeriod, rateCents }) => [
    t('charges.rateFrom', { month: formatShortMonth(fromPeriod) }),
    formatChargeRate(charge, rateCents, project),
  ]);
