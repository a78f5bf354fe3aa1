import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { patrolRuns } from '@estatecrew/domain/patrol/entities.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import { useHistoryPages } from '../../hooks/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import { formatDate } from '../../utils/dates.js';
import RunList from './RunList.js';

/** Past runs by day. `filters` are the list's parameters, or `status: 'flagged'`. */
export default function RunHistory({
  filters: { status, ...filters },
  header,
}) {
  const { t } = useTranslation();
  const project = useProject();
  const parameters = {
    ...filters,
    ...(status === 'flagged' ? { flagged: 'true' } : { status }),
  };
  const history = useHistoryPages('patrolRuns', parameters);
  const runs = useRecords(
    'patrolRuns',
    patrolRuns.buildListQuery(parameters, { project }),
  );
  const rows = useMemo(() => {
    const getDate = run =>
      run && toLocalDate(run.scheduledAt, project.timeZone);
    return runs
      .filter(run => run.status !== 'scheduled')
      .flatMap((run, index, pastRuns) => {
        const date = getDate(run);
        return date === getDate(pastRuns[index - 1])
          ? run
          : [{ id: date, heading: formatDate(date) }, run];
      });
  }, [runs, project.timeZone]);
  return (
    <RunList
      rows={rows}
      header={header}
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
