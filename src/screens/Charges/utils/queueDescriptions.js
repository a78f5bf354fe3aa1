import { t } from 'i18next';
import { describeOverride } from '../../../components/records/charges/overrideText.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatList } from '../../../utils/text.js';
import { joinParts } from '../../../utils/text.js';
import { listRateFacts, listTermFacts } from './chargeText.js';

const listRateLines = (charge, project) =>
  listRateFacts(charge, project).map(fact => fact.join(': '));

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'charges',
    describeItem({ payload, seenRecord }, { project }) {
      const charge = { ...seenRecord, ...payload };
      return { subtitle: charge.name, lines: listRateLines(charge, project) };
    },
    describeRecord: (charge, { project }) => ({
      [t('charges.fields.name')]: charge.name,
      [t('charges.fields.rates')]: formatList(listRateLines(charge, project)),
      ...Object.fromEntries(listTermFacts(charge)),
      [t('fees.fields.status')]: t(
        `charges.tabs.${charge.archivedAt ? 'archived' : 'active'}`,
      ),
    }),
    editItem: ({ localId }) => openScreen('ChargeForm', { localId }),
  },
  {
    entity: 'chargeOverrides',
    describeItem({ payload, seenRecord }, { records }) {
      const override = { ...seenRecord, ...payload };
      return {
        subtitle: joinParts(
          findUnitLabel(records, override.unitId),
          records.charges.get(override.chargeId)?.name,
        ),
        lines: [describeOverride(override), override.reason],
      };
    },
    describeRecord: override => ({
      [t('screens.OverrideForm')]: override.archivedAt
        ? t('common.none')
        : describeOverride(override),
      [t('fees.fields.reason')]: override.reason,
    }),
    editItem: ({ localId }) => openScreen('OverrideForm', { localId }),
  },
];
