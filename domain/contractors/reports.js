import { COUNT, defineRatio, DURATION } from '../reports/figures.js';

export default {
  downtime: {
    entity: 'orders',
    figures: { faults: COUNT, downtimeMs: DURATION },
  },
  contractors: {
    entity: 'orders',
    figures: {
      calls: COUNT,
      arrivals: COUNT,
      restorations: COUNT,
      totalArrivalMs: DURATION,
      totalRestoreMs: DURATION,
      meanArrivalMs: defineRatio('duration', 'totalArrivalMs', 'arrivals'),
      meanRestoreMs: defineRatio('duration', 'totalRestoreMs', 'restorations'),
    },
  },
};
