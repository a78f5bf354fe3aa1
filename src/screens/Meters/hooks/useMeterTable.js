import { canManageFees } from '@estatecrew/domain/billing/rules.js';
import { formatMeasure } from '@estatecrew/domain/charges/descriptions.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import { useFormats } from '../../../hooks/useFormats.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import MeterBadge from '../components/MeterBadge.js';
import RemoveMetersSheet from '../components/RemoveMetersSheet.js';

/** The RecordTable props of a list of meters. `getState` comes from useMeters. */
export function useMeterTable(getState) {
  const { t } = useTranslation();
  const formats = useFormats();
  const units = useRecordMap('units');
  const canManage = canManageFees(useMember());
  const columns = useMemo(() => {
    const createColumn = (name, width, options) => ({
      name,
      width,
      label: t(`meters.fields.${name}`),
      getText: meter => meter[name],
      ...options,
    });
    return [
      createColumn('unit', 140, {
        priority: 3,
        grow: 2,
        getText: ({ unitId }) => findUnitLabel({ units }, unitId),
      }),
      createColumn('charge', 90, {
        priority: 2,
        grow: 2,
        getText: ({ name }) => name,
      }),
      createColumn('serialNo', 110),
      createColumn('status', 100, {
        priority: 2,
        getSortValue: getState,
        render: meter => <MeterBadge state={getState(meter)} />,
      }),
      createColumn('lastReadAt', 160, {
        getText: ({ lastReadAt }) =>
          lastReadAt && formats.formatDateTime(lastReadAt),
        getSortValue: ({ lastReadAt }) => lastReadAt,
      }),
      createColumn('lastValue', 120, {
        priority: 1,
        isNumeric: true,
        getText: ({ lastValue }) => formats.formatNumber(lastValue),
        getSortValue: ({ lastValue }) => lastValue,
      }),
      createColumn('use', 100, {
        isNumeric: true,
        getText: ({ recentUses, measureUnit }) =>
          recentUses.length > 0
            ? formatMeasure(formats, recentUses.at(-1), measureUnit)
            : null,
        getSortValue: ({ recentUses }) => recentUses.at(-1),
      }),
    ];
  }, [t, formats, units, getState]);
  return {
    label: t('screens.Meters'),
    columns,
    bulkActions: [
      canManage && {
        label: t('meters.remove'),
        icon: 'archive-outline',
        tone: 'red',
        isAllowed: ({ archivedAt }) => !archivedAt,
        requirement: t('meters.removeRequirement'),
        renderSheet: sheetProps => <RemoveMetersSheet {...sheetProps} />,
      },
    ],
  };
}
