import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const ORDER_FIGURES = ['created', 'onTimeRate'];

export default {
  icon: 'clipboard-outline',
  counters: assignReport('orders', [
    { figure: 'created', icon: 'clipboard-outline', tone: 'blue' },
    { figure: 'completed', icon: 'checkmark-done-outline', tone: 'green' },
    { figure: 'onTimeRate', icon: 'speedometer-outline', tone: 'green' },
    { figure: 'late', icon: 'alarm-outline', tone: 'red' },
    { figure: 'meanAcceptMs', icon: 'hand-left-outline', tone: 'violet' },
    { figure: 'meanCompleteMs', icon: 'timer-outline', tone: 'violet' },
    { figure: 'open', icon: 'hourglass-outline', tone: 'amber' },
    { figure: 'rejections', icon: 'arrow-undo-outline', tone: 'red' },
  ]),
  panels: assignReport('orders', [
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
};
