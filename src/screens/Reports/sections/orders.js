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
  { report: 'orders', figure: 'originalOnTimeRate', icon: 'calendar-outline' },
  { report: 'satisfaction', figure: 'meanScore', icon: 'star-outline' },
  { report: 'satisfaction', figure: 'repeats', icon: 'repeat' },
  { report: 'costs', figure: 'costCents', icon: 'receipt-outline' },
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
      { figure: 'created', icon: 'clipboard-outline', tone: 'blue' },
      { figure: 'completed', icon: 'checkmark-done-outline', tone: 'green' },
      { figure: 'onTimeRate', icon: 'speedometer-outline', tone: 'green' },
      { figure: 'late', icon: 'alarm-outline', tone: 'red' },
      { figure: 'meanAcceptMs', icon: 'hand-left-outline', tone: 'violet' },
      { figure: 'meanCompleteMs', icon: 'timer-outline', tone: 'violet' },
      { figure: 'open', icon: 'hourglass-outline', tone: 'amber' },
      { figure: 'rejections', icon: 'arrow-undo-outline', tone: 'red' },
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
