import { COUNT, defineRatio } from '../reports/figures.js';

export default {
  checks: {
    entity: 'checkTasks',
    figures: {
      due: COUNT,
      done: COUNT,
      onTime: COUNT,
      late: COUNT,
      pending: COUNT,
      missed: COUNT,
      obstructed: COUNT,
      rated: COUNT,
      failed: COUNT,
      passedItems: COUNT,
      gradedItems: COUNT,
      onTimeRate: defineRatio('rate', 'onTime', 'rated'),
      passRate: defineRatio('rate', 'passedItems', 'gradedItems'),
    },
  },
};
