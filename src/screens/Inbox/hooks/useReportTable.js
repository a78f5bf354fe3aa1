import {
  getReportTitle,
  MAX_UNHANDLED_COUNT,
} from '@estatecrew/domain/inbox/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import DeclineSheet from '../components/DeclineSheet.js';
import ReportBadge from '../components/ReportBadge.js';
import { formatLocation } from '../utils/reportText.js';

/** The inbox's RecordTable props. */
export function useReportTable() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const areas = useRecordMap('areas');
  const devices = useRecordMap('devices');
  const columns = useMemo(
    () =>
      [
        {
          name: 'description',
          width: 240,
          grow: 8,
          priority: 3,
          getText: getReportTitle,
          getHint: report => formatLocation(report, { areas, devices }),
        },
        {
          name: 'resident',
          width: 150,
          getText: ({ residentName }) => residentName,
          getHint: ({ residentPhone }) => residentPhone,
        },
        {
          name: 'receivedAt',
          width: 160,
          priority: 1,
          ...defineInstantValue('createdAt', timeZone),
        },
        {
          name: 'status',
          width: 150,
          priority: 2,
          getSortValue: ({ status }) => status,
          render: report => <ReportBadge report={report} />,
        },
      ].map(column => ({ ...column, label: t(`inbox.fields.${column.name}`) })),
    [t, timeZone, areas, devices],
  );
  return {
    label: t('screens.Inbox'),
    columns,
    bulkActions: [
      {
        label: t('inbox.decline'),
        icon: 'close-circle-outline',
        tone: 'red',
        maxCount: MAX_UNHANDLED_COUNT,
        isAllowed: ({ status }) => status === 'new',
        requirement: t('inbox.requirement'),
        renderSheet: sheetProps => <DeclineSheet {...sheetProps} />,
      },
    ],
  };
}
