import { COUNT, defineRatio, DURATION } from '../reports/figures.js';

export default {
  orders: {
    entity: 'orders',
    figures: {
      created: COUNT,
      open: COUNT,
      accepted: COUNT,
      completed: COUNT,
      cancelled: COUNT,
      onTime: COUNT,
      late: COUNT,
      rated: COUNT,
      rejections: COUNT,
      faults: COUNT,
      totalAcceptMs: DURATION,
      totalCompleteMs: DURATION,
      originalOnTime: COUNT,
      originalRated: COUNT,
      postponed: COUNT,
      originalOnTimeRate: defineRatio(
        'rate',
        'originalOnTime',
        'originalRated',
      ),
      onTimeRate: defineRatio('rate', 'onTime', 'rated'),
      meanAcceptMs: defineRatio('duration', 'totalAcceptMs', 'accepted'),
      meanCompleteMs: defineRatio('duration', 'totalCompleteMs', 'completed'),
    },
  },
  satisfaction: {
    entity: 'orders',
    figures: {
      scoreCount: COUNT,
      scoreTotal: COUNT,
      repeats: COUNT,
      meanScore: defineRatio('score', 'scoreTotal', 'scoreCount'),
    },
  },
  costs: {
    entity: 'orders',
    figures: {
      costCents: { format: 'money', getCents: order => order.costCents },
      chargedCents: { format: 'money', getCents: order => order.costCents },
    },
  },
};
