import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const CHECK_FIGURES = ['due', 'onTimeRate', 'passRate'];

export default {
  icon: 'checkbox-outline',
  counters: assignReport('checks', [
    { figure: 'due' },
    { figure: 'onTimeRate' },
    { figure: 'late', isWarning: true },
    { figure: 'passRate' },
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
