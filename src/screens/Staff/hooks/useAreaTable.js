import { updateArea } from '@estatecrew/domain/projects/areas.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useRecords } from '../../../hooks/useRecords.js';

function countByArea(records) {
  const counts = {};
  for (const { areaId } of records) {
    counts[areaId] = (counts[areaId] ?? 0) + 1;
  }
  return counts;
}

/** The area list's RecordTable props. */
export function useAreaTable() {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const units = useRecords('units', { filter: { archivedAt: null } });
  const devices = useRecords('devices', {
    filter: { status: { ne: 'retired' } },
  });
  const columns = useMemo(() => {
    const createCountColumn = (name, labelKey, counts) => ({
      name,
      label: t(labelKey),
      width: 120,
      grow: 0,
      isNumeric: true,
      getText: ({ id }) => counts[id] ?? 0,
    });
    return [
      {
        name: 'name',
        label: t('areas.name'),
        width: 240,
        getText: ({ name }) => name,
        getHint: ({ archivedAt }) => archivedAt && t('areas.archived'),
      },
      createCountColumn('units', 'screens.Units', countByArea(units)),
      createCountColumn('devices', 'screens.Devices', countByArea(devices)),
    ];
  }, [t, units, devices]);
  const createAction = (name, icon, isArchived) => ({
    label: t(`areas.actions.${name}`),
    icon,
    tone: 'blue',
    isHiddenIfInapplicable: true,
    isAllowed: ({ archivedAt }) => Boolean(archivedAt) !== isArchived,
    requirement: t(`areas.requirements.${name}`),
    run: areas => dispatchEach(updateArea, areas, { isArchived }),
  });
  return {
    label: t('screens.Areas'),
    columns,
    bulkActions: [
      createAction('archive', 'archive-outline', true),
      createAction('restore', 'arrow-undo-outline', false),
    ],
  };
}
