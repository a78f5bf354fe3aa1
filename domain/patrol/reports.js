import { COUNT, defineRatio } from '../reports/figures.js';

export default {
  patrols: {
    entity: 'patrolRuns',
    figures: {
      ended: COUNT,
      done: COUNT,
      missed: COUNT,
      flagged: COUNT,
      incomplete: COUNT,
      doneRate: defineRatio('rate', 'done', 'ended'),
    },
  },
};
