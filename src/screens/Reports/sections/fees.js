import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const BILL_FIGURES = ['billedCents', 'collectedCents', 'collectionRate'];

export default {
  icon: 'wallet-outline',
  counters: [
    ...assignReport('bills', [
      { figure: 'billedCents', icon: 'receipt-outline', tone: 'blue' },
      { figure: 'collectedCents', icon: 'wallet-outline', tone: 'green' },
      {
        figure: 'collectionRate',
        icon: 'speedometer-outline',
        tone: 'violet',
      },
      {
        figure: 'outstandingCents',
        icon: 'hourglass-outline',
        tone: 'amber',
      },
    ]),
    {
      report: 'payments',
      figure: 'receivedCents',
      icon: 'cash-outline',
      tone: 'cyan',
    },
    {
      report: 'arrears',
      figure: 'arrearsCents',
      icon: 'alarm-outline',
      tone: 'red',
    },
  ],
  panels: [
    {
      report: 'payments',
      dimension: 'interval',
      figures: ['receivedCents'],
      colors: [COLORS.action],
    },
    ...['building', 'collector'].map(dimension => ({
      report: 'bills',
      dimension,
      figures: BILL_FIGURES,
      barFigure: 'collectionRate',
    })),
    {
      report: 'arrears',
      dimension: 'age',
      figures: ['unpaid', 'arrearsCents'],
      barFigure: 'arrearsCents',
    },
    {
      report: 'payments',
      dimension: 'collector',
      figures: ['receivedCents'],
    },
  ],
};
