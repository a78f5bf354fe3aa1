import { patrolRuns } from '@estatecrew/domain/patrol/entities.js';
import { useTranslation } from 'react-i18next';
import { useListState } from '../../hooks/lists/useListState.js';
import { useProject } from '../../store/context.js';
import RunHistory from './components/RunHistory.js';
import TodaysRuns from './components/TodaysRuns.js';

const TAB_COMPONENTS = { today: TodaysRuns, history: RunHistory };
const TABS = Object.keys(TAB_COMPONENTS);

export default function PatrolScreen() {
  const { t } = useTranslation();
  const list = useListState({
    entity: patrolRuns,
    filterNames: ['routeId', 'guardId', 'status', 'flagged', 'from', 'to'],
    tabs: TABS,
  });
  const Runs = TAB_COMPONENTS[list.tab];
  return (
    <Runs
      title={t('screens.Patrol')}
      subtitle={useProject().name}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`patrol.tabs.${value}`) }))}
    />
  );
}
