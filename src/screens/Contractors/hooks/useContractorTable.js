import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import ArchiveSheet from '../components/ArchiveSheet.js';

/** The contractor list's RecordTable props. */
export function useContractorTable(canManage) {
  const { t } = useTranslation();
  const devices = useRecords('devices', {
    filter: { contractorId: { ne: null } },
  });
  const columns = useMemo(() => {
    const createColumn = (name, width, options) => ({
      name,
      width,
      label: t(`contractors.fields.${name}`),
      getText: contractor => contractor[name],
      ...options,
    });
    return [
      createColumn('name', 180, { priority: 3, grow: 3 }),
      createColumn('trade', 120, { priority: 1 }),
      createColumn('phone', 140, { priority: 2 }),
      createColumn('email', 200, { grow: 3 }),
      createColumn('deviceIds', 90, {
        isNumeric: true,
        getText: ({ id }) =>
          devices.filter(({ contractorId }) => contractorId === id).length,
      }),
    ];
  }, [t, devices]);
  return {
    label: t('screens.Contractors'),
    columns,
    bulkActions: [
      canManage && {
        label: t('contractors.archive'),
        icon: 'archive-outline',
        tone: 'red',
        isAllowed: ({ archivedAt }) => !archivedAt,
        requirement: t('contractors.archiveRequirement'),
        renderSheet: sheetProps => <ArchiveSheet {...sheetProps} />,
      },
    ],
  };
}
