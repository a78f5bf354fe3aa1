import { defineCommand } from '../core/command.js';
import { backfillRuns } from '../patrol/schedule.js';

/** A command that changes who is on duty. Runs that fell due during downtime are first rostered by the unchanged rota. */
export const defineDutyCommand = ({ run, ...definition }) =>
  defineCommand({
    ...definition,
    *run(context) {
      yield* backfillRuns(context);
      return yield* run(context);
    },
  });
