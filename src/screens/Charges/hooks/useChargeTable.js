import { getRateCents } from '@estatecrew/domain/charges/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../../store/context.js';
import StopChargeSheet from '../components/StopChargeSheet.js';
import { describeTerms, formatChargeRate } from '../utils/chargeText.js';

/** The charge list's RecordTable props, with the rates of `period`. */
export function useChargeTable(period) {
  const { t } = useTranslation();
  const project = useProject();
  const columns = useMemo(() => {
    const createColumn = (name, width, options) => ({
      name,
      width,
      label: t(`charges.fields.${name}`),
      getText: charge => describeTerms(charge)[name],
      ...options,
    });
    return [
      createColumn('name', 160, {
        priority: 3,
        grow: 3,
        getText: ({ name }) => name,
      }),
      createColumn('basis', 120),
      createColumn('intervalMonths', 110, { priority: 1 }),
      createColumn('payerRole', 90),
      createColumn('scope', 130, { grow: 2 }),
      createColumn('dueDay', 90, { isNumeric: true }),
      createColumn('rate', 150, {
        priority: 2,
        isNumeric: true,
        getText: charge =>
          formatChargeRate(charge, getRateCents(charge, period), project),
        getSortValue: charge => getRateCents(charge, period),
      }),
    ];
  }, [t, project, period]);
  return {
    label: t('screens.Charges'),
    columns,
    bulkActions: [
      {
        label: t('charges.stop'),
        icon: 'stop-circle-outline',
        tone: 'red',
        isAllowed: ({ archivedAt }) => !archivedAt,
        requirement: t('charges.stopRequirement'),
        renderSheet: sheetProps => <StopChargeSheet {...sheetProps} />,
      },
    ],
  };
}
