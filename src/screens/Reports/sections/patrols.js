import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const PATROL_FIGURES = ['done', 'missed', 'flagged'];

export default {
  icon: 'walk-outline',
  counters: assignReport('patrols', [
    { figure: 'done' },
    { figure: 'doneRate' },
    { figure: 'missed', isWarning: true },
    { figure: 'flagged' },
  ]),
  panels: assignReport('patrols', [
    {
      dimension: 'interval',
      figures: ['done', 'missed'],
      colors: [COLORS.action, COLORS.accent],
    },
    { dimension: 'route', figures: PATROL_FIGURES },
    { dimension: 'guard', figures: PATROL_FIGURES },
    { dimension: 'checkpoint', figures: ['incomplete'] },
  ]),
};
