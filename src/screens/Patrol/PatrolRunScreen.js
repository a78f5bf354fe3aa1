import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import { useAppStore, useMember, useRecord } from '../../store/context.js';
import { selectOwnRun } from '../../store/patrolSelectors.js';
import ActiveRun from './components/ActiveRun.js';
import RunReport from './components/report/RunReport.js';

export default function PatrolRunScreen({ route: { params } }) {
  const { t } = useTranslation();
  const member = useMember();
  const ownRun = useAppStore(state => selectOwnRun(state, params.id));
  const isNamedRunVisible = Boolean(useRecord('patrolRuns', params.id));
  const showsOwnRun =
    ownRun && (ownRun.status === 'active' || !isNamedRunVisible);
  return (
    <RecordLoader
      entity="patrolRuns"
      id={showsOwnRun ? ownRun.id : params.id}
      title={t('screens.PatrolRun')}
    >
      {run =>
        run.status === 'active' && run.guardId === member.id ? (
          <ActiveRun run={run} />
        ) : (
          <RunReport key={run.id} run={run} />
        )
      }
    </RecordLoader>
  );
}
