import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { patrolRuns } from '@estatecrew/domain/patrol/entities.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/lists/EmptyState.js';
import { useListHistory } from '../../../hooks/lists/useListHistory.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import RunList from './RunList.js';
import { useRunFilters } from '../hooks/useRunFilters.js';

/** The past runs that match the filters of `list`, by day. Other props go to ListScreen. */
export default function RunHistory({ list, ...screenProps }) {
  const { t } = useTranslation();
  const project = useProject();
  const parameters = { ...list.filterValues, view: 'history' };
  const history = useListHistory('patrolRuns', parameters);
  const runs = useRecords(
    'patrolRuns',
    patrolRuns.buildListQuery(parameters, { project }),
  );
  const rows = useMemo(() => {
    const getDate = run =>
      run && toLocalDate(run.scheduledAt, project.timeZone);
    return runs.flatMap((run, index) => {
      const date = getDate(run);
      return date === getDate(runs[index - 1])
        ? run
        : [{ id: date, heading: formatDate(date) }, run];
    });
  }, [runs, project.timeZone]);
  return (
    <RunList
      {...screenProps}
      list={list}
      filters={useRunFilters()}
      exportProps={{ entity: 'patrolRuns', parameters }}
      rows={rows}
      history={history}
      empty={
        <EmptyState
          icon="walk-outline"
          title={t('patrol.emptyHistory')}
          hint={t('patrol.emptyHistoryHint')}
        />
      }
    />
  );
}
