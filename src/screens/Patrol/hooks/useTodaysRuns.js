import { isRunOpen, isTodaysRun } from '@estatecrew/domain/patrol/rules.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';

/** Today's runs: the `open` ones by time, and the `past` ones latest first. */
export function useTodaysRuns(now) {
  const { timeZone } = useProject();
  const runs = useRecords('patrolRuns', { sort: ['scheduledAt', 'id'] }).filter(
    run => isTodaysRun(run, now, timeZone),
  );
  return {
    open: runs.filter(run => isRunOpen(run, now)),
    past: runs.filter(run => !isRunOpen(run, now)).reverse(),
  };
}
