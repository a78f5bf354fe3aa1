import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const COST_FIGURES = ['costCents', 'chargedCents'];
const ORDER_FIGURES = ['created', 'onTimeRate'];

// These stay hidden for a period without visits, holds, scores, repeats or costs.
const usesFollowUps = ({ orders, satisfaction, costs }) =>
  orders.total.postponed > 0 ||
  satisfaction.groups.type.length > 0 ||
  costs.total.costCents > 0;

const OPTIONAL_COUNTERS = [
  { report: 'orders', figure: 'originalOnTimeRate' },
  { report: 'satisfaction', figure: 'meanScore' },
  { report: 'satisfaction', figure: 'repeats' },
  { report: 'costs', figure: 'costCents' },
].map(counter => ({ ...counter, isShown: usesFollowUps }));

const OPTIONAL_PANELS = [
  {
    report: 'satisfaction',
    dimension: 'assignee',
    figures: ['meanScore', 'scoreCount', 'repeats'],
  },
  { report: 'costs', dimension: 'device', figures: COST_FIGURES },
  { report: 'costs', dimension: 'area', figures: COST_FIGURES },
].map(panel => ({
  ...panel,
  isShown: reports =>
    reports[panel.report].groups[panel.dimension].some(({ key }) => key),
}));

export default {
  icon: 'clipboard-outline',
  counters: [
    ...assignReport('orders', [
      { figure: 'created' },
      { figure: 'completed' },
      { figure: 'onTimeRate' },
      { figure: 'late', isWarning: true },
      { figure: 'meanAcceptMs' },
      { figure: 'meanCompleteMs' },
      { figure: 'open' },
      { figure: 'rejections', isWarning: true },
    ]),
    ...OPTIONAL_COUNTERS,
  ],
  panels: [
    ...assignReport('orders', [
      {
        dimension: 'interval',
        figures: ['completed', 'open', 'cancelled'],
        colors: [COLORS.action, COLORS.accent, COLORS.mutedIcon],
      },
      { dimension: 'type', figures: ORDER_FIGURES },
      { dimension: 'area', figures: ORDER_FIGURES },
      {
        dimension: 'assignee',
        figures: ['created', 'open', 'onTimeRate', 'rejections'],
      },
      { dimension: 'device', figures: ['faults'] },
      { dimension: 'unit', figures: ['faults'] },
    ]),
    ...OPTIONAL_PANELS,
  ],
};
