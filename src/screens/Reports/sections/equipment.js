import { assignReport } from './assignReport.js';

const hasCalls = ({ contractors }) => contractors.total.calls > 0;

export default {
  icon: 'hardware-chip-outline',
  counters: [
    ...assignReport('downtime', [
      { figure: 'faults' },
      { figure: 'downtimeMs', isWarning: true },
    ]),
    ...assignReport('contractors', [
      { figure: 'calls', isShown: hasCalls },
      { figure: 'meanArrivalMs', isShown: hasCalls },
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
