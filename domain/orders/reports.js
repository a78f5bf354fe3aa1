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
      onTimeRate: defineRatio('rate', 'onTime', 'rated'),
      meanAcceptMs: defineRatio('duration', 'totalAcceptMs', 'accepted'),
      meanCompleteMs: defineRatio('duration', 'totalCompleteMs', 'completed'),
    },
  },
};
