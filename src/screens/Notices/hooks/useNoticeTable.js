import {
  formatBuildings,
  formatNoticeDates,
} from '@estatecrew/domain/mail/printedPages.js';
import {
  getNoticeState,
  isNoticeCurrent,
} from '@estatecrew/domain/notices/rules.js';
import { useMemo } from 'react';
import { useFormats } from '../../../hooks/useFormats.js';
import { useToday } from '../../../hooks/useToday.js';
import NoticeBadge from '../components/NoticeBadge.js';
import WithdrawSheet from '../components/WithdrawSheet.js';

const createColumns = (formats, today) =>
  [
    {
      name: 'title',
      width: 200,
      grow: 4,
      priority: 3,
      getText: ({ title }) => title,
    },
    {
      name: 'buildings',
      width: 150,
      grow: 2,
      getText: notice => formatBuildings(formats, notice),
    },
    {
      name: 'dates',
      width: 230,
      priority: 1,
      getText: notice => formatNoticeDates(formats, notice),
      getSortValue: ({ fromDate }) => fromDate,
    },
    {
      name: 'status',
      width: 110,
      priority: 2,
      getSortValue: notice => getNoticeState(notice, today),
      render: notice => <NoticeBadge notice={notice} />,
    },
  ].map(column => ({
    ...column,
    label: formats.t(`notices.fields.${column.name}`),
  }));

/** The notice list's RecordTable props. */
export function useNoticeTable() {
  const formats = useFormats();
  const { t } = formats;
  const today = useToday();
  return {
    label: t('screens.Notices'),
    columns: useMemo(() => createColumns(formats, today), [formats, today]),
    bulkActions: [
      {
        label: t('notices.withdraw'),
        icon: 'close-circle-outline',
        tone: 'red',
        isAllowed: notice => isNoticeCurrent(notice, today),
        requirement: t('notices.requirement'),
        renderSheet: sheetProps => <WithdrawSheet {...sheetProps} />,
      },
    ],
  };
}
