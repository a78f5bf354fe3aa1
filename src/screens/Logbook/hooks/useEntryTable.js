import { isEntryOpen } from '@estatecrew/domain/logbook/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useProject } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';
import CloseSheet from '../components/CloseSheet.js';
import { KindBadge, StatusBadge } from '../components/EntryBadges.js';
import { describeEntry, formatCorrections } from '../utils/entryText.js';

/** The logbook's RecordTable props. */
export function useEntryTable() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const columns = useMemo(
    () =>
      [
        {
          name: 'text',
          width: 200,
          grow: 12,
          priority: 5,
          getText: entry => describeEntry(entry).title,
          getHint: entry =>
            joinParts(formatCorrections(entry), describeEntry(entry).details),
        },
        {
          name: 'kind',
          width: 105,
          priority: 2,
          getSortValue: ({ kind }) => t(`logbook.kinds.${kind}`),
          render: ({ kind }) => <KindBadge kind={kind} />,
        },
        { name: 'unitLabel', width: 120, getText: entry => entry.unitLabel },
        {
          name: 'createdAt',
          width: 155,
          priority: 3,
          ...defineInstantValue('createdAt', timeZone),
        },
        {
          name: 'authorName',
          width: 125,
          priority: 1,
          getText: entry => entry.authorName,
        },
        {
          name: 'status',
          width: 125,
          priority: 4,
          getSortValue: ({ status }) => status,
          render: entry => <StatusBadge entry={entry} />,
        },
      ].map(column => ({
        ...column,
        label: t(`logbook.columns.${column.name}`),
      })),
    [t, timeZone],
  );
  return {
    label: t('screens.Logbook'),
    columns,
    bulkActions: [
      {
        label: t('logbook.closeEntries'),
        icon: 'checkmark-done-outline',
        tone: 'green',
        isAllowed: isEntryOpen,
        requirement: t('logbook.closeRequirement'),
        renderSheet: sheetProps => <CloseSheet {...sheetProps} />,
      },
    ],
  };
}
