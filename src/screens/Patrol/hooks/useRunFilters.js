import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import { listDateFilters } from '../../../components/sheets/FilterSheet.js';
import { useStaffFilterOptions } from '../../../hooks/lists/useStaffFilterOptions.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

/** The FilterSheet filters of the run history. */
export function useRunFilters() {
  const { t } = useTranslation();
  const routes = useRecords('routes', { sort: ['name', 'id'] });
  const guardOptions = useStaffFilterOptions({
    roles: ['security', 'manager'],
  });
  return [
    {
      name: 'routeId',
      label: t('patrol.filters.route'),
      options: routes.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      name: 'guardId',
      label: t('patrol.filters.guard'),
      options: isManager(useMember()) ? guardOptions : [],
    },
    {
      name: 'status',
      label: t('patrol.filters.status'),
      options: ['done', 'incomplete', 'missed'].map(value => ({
        value,
        label: t(`patrol.statuses.${value}`),
      })),
    },
    {
      name: 'flagged',
      label: t('patrol.filters.flag'),
      options: [{ value: 'true', label: t('patrol.flagged') }],
    },
    ...listDateFilters(),
  ];
}
