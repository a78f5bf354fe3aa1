import { useTranslation } from 'react-i18next';
import LoadState from '../../components/LoadState.js';
import Screen from '../../components/Screen.js';
import { useRecordDetail } from '../../hooks/useRecordDetail.js';
import { useAppStore, useMember, useRecord } from '../../store/context.js';
import { selectOwnRun } from '../../store/patrolSelectors.js';
import ActiveRun from './ActiveRun.js';
import RunReport from './RunReport.js';

export default function PatrolRunScreen({ route: { params } }) {
  const { t } = useTranslation();
  const member = useMember();
  const ownRun = useAppStore(state => selectOwnRun(state, params.id));
  const isNamedRunVisible = Boolean(useRecord('patrolRuns', params.id));
  const showsOwnRun =
    ownRun && (ownRun.status === 'active' || !isNamedRunVisible);
  const { record: run, error } = useRecordDetail(
    'patrolRuns',
    showsOwnRun ? ownRun.id : params.id,
  );
  if (!run) {
    return (
      <Screen title={t('screens.PatrolRun')}>
        <LoadState error={error} />
      </Screen>
    );
  }
  return run.status === 'active' && run.guardId === member.id ? (
    <ActiveRun run={run} />
  ) : (
    <RunReport key={run.id} run={run} />
  );
}
