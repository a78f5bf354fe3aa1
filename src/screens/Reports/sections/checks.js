import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const CHECK_FIGURES = ['due', 'onTimeRate', 'passRate'];

export default {
  icon: 'checkbox-outline',
  counters: assignReport('checks', [
    { figure: 'due', icon: 'checkbox-outline', tone: 'blue' },
    { figure: 'onTimeRate', icon: 'speedometer-outline', tone: 'green' },
    { figure: 'late', icon: 'alarm-outline', tone: 'red' },
    { figure: 'passRate', icon: 'ribbon-outline', tone: 'violet' },
  ]),
  panels: assignReport('checks', [
    {
      dimension: 'interval',
      figures: ['onTime', 'late', 'pending'],
      colors: [COLORS.action, COLORS.accent, COLORS.mutedIcon],
    },
    { dimension: 'kind', figures: CHECK_FIGURES },
    { dimension: 'area', figures: CHECK_FIGURES, barFigure: 'passRate' },
    { dimension: 'item', figures: ['failed'] },
  ]),
};
