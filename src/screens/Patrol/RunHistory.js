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

/** The past runs that match the list's `parameters`, by day. */
export default function RunHistory({ parameters, header }) {
  const { t } = useTranslation();
  const project = useProject();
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
