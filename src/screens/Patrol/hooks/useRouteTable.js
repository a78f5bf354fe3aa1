import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekdays } from '../../../components/records/patrol/runText.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { formatList } from '../../../utils/text.js';
import { hasLabels, usePrintLabels } from './usePrintLabels.js';

/** The route list's RecordTable props. */
export function useRouteTable() {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const printLabels = usePrintLabels();
  const columns = useMemo(
    () =>
      [
        {
          name: 'name',
          width: 190,
          grow: 2,
          priority: 3,
          getText: ({ name }) => name,
          getHint: ({ archivedAt }) => archivedAt && t('routes.archived'),
        },
        {
          name: 'times',
          width: 200,
          grow: 2,
          priority: 2,
          getText: ({ times }) => formatList(times) || t('routes.noTimes'),
          getHint: ({ times, weekdays }) =>
            times.length > 0 && formatWeekdays(weekdays),
        },
        {
          name: 'guards',
          width: 240,
          grow: 4,
          getText: ({ guardIds }) =>
            formatList(guardIds.map(getMemberName)) || t('routes.noGuards'),
        },
        {
          name: 'checkpoints',
          width: 130,
          priority: 1,
          isNumeric: true,
          getText: ({ checkpoints }) => checkpoints.length,
        },
      ].map(column => ({ ...column, label: t(`routes.${column.name}`) })),
    [t, getMemberName],
  );
  return {
    label: t('screens.Routes'),
    columns,
    bulkActions: [
      {
        label: t('routes.labels.print'),
        icon: 'print-outline',
        tone: 'blue',
        isAllowed: hasLabels,
        requirement: t('routes.labels.requirement'),
        run: routes => printLabels(...routes),
      },
    ],
  };
}
