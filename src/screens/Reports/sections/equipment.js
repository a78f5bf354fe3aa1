import { assignReport } from './assignReport.js';

const hasCalls = ({ contractors }) => contractors.total.calls > 0;

export default {
  icon: 'hardware-chip-outline',
  counters: [
    ...assignReport('downtime', [
      { figure: 'faults', icon: 'warning-outline', tone: 'blue' },
      { figure: 'downtimeMs', icon: 'hourglass-outline', tone: 'red' },
    ]),
    ...assignReport('contractors', [
      {
        figure: 'calls',
        icon: 'call-outline',
        tone: 'blue',
        isShown: hasCalls,
      },
      {
        figure: 'meanArrivalMs',
        icon: 'timer-outline',
        tone: 'violet',
        isShown: hasCalls,
      },
    ]),
  ],
  panels: [
    {
      report: 'downtime',
      dimension: 'device',
      figures: ['downtimeMs', 'faults'],
    },
    {
      report: 'contractors',
      dimension: 'contractor',
      figures: ['calls', 'meanArrivalMs', 'meanRestoreMs'],
      barFigure: 'meanArrivalMs',
      isShown: hasCalls,
    },
  ],
};
