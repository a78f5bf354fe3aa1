import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import { getShiftTone } from '../utils/shiftText.js';

/** The RecordTable props of the shifts in `calendar`. */
export function useShiftTable(calendar) {
  const { t } = useTranslation();
  const columns = useMemo(
    () =>
      [
        {
          name: 'name',
          width: 200,
          getText: ({ name }) => name,
          render: ({ id, name }) => (
            <Badge tone={getShiftTone(calendar, id)} label={name} />
          ),
        },
        { name: 'startTime', width: 140, getText: shift => shift.startTime },
        {
          name: 'endTime',
          width: 140,
          grow: 4,
          getText: shift => shift.endTime,
          getHint: ({ startTime, endTime }) =>
            endTime <= startTime && t('shifts.endsNextDay'),
        },
      ].map(column => ({ ...column, label: t(`shifts.${column.name}`) })),
    [t, calendar],
  );
  return { label: t('screens.Shifts'), columns };
}
