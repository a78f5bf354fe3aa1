import { isManager } from '@estatecrew/domain/core/roles.js';
import { patrolRuns } from '@estatecrew/domain/patrol/entities.js';
import {
  getRunStatus,
  isRunOpen,
  listResponsibleGuardIds,
} from '@estatecrew/domain/patrol/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember, useProject } from '../../../store/context.js';

/**
 * Today's runs and those of the next 12 hours: the member's `open` ones by time, the open
 * ones that the rota gives to `colleagues`, and the `past` ones latest first. `filter` narrows them.
 */
export function useTodaysRuns(now, filter) {
  const project = useProject();
  const member = useMember();
  const query = patrolRuns.buildListQuery({ view: 'today' }, { project, now });
  const runs = useRecords('patrolRuns', {
    filter: { ...filter, ...query.filter },
    sort: query.sort,
  });
  const isOwn = run =>
    isManager(member) || listResponsibleGuardIds(run).includes(member.id);
  const isPast = run => ['done', 'missed'].includes(getRunStatus(run, now));
  return {
    open: runs.filter(run => isRunOpen(run, now) && isOwn(run)),
    colleagues: runs.filter(run => isRunOpen(run, now) && !isOwn(run)),
    past: runs.filter(run => isPast(run) && isOwn(run)).reverse(),
  };
}
