import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const PATROL_FIGURES = ['done', 'missed', 'flagged'];

export default {
  icon: 'walk-outline',
  counters: assignReport('patrols', [
    { figure: 'done', icon: 'walk-outline', tone: 'blue' },
    { figure: 'doneRate', icon: 'speedometer-outline', tone: 'green' },
    { figure: 'missed', icon: 'alarm-outline', tone: 'red' },
    { figure: 'flagged', icon: 'flag-outline', tone: 'amber' },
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
