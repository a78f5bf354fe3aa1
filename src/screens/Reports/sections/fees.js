import { COLORS } from '../../../constants/theme.js';
import { assignReport } from './assignReport.js';

const BILL_FIGURES = ['billedCents', 'collectedCents', 'collectionRate'];

export default {
  icon: 'wallet-outline',
  counters: [
    ...assignReport('bills', [
      { figure: 'billedCents' },
      { figure: 'collectedCents' },
      { figure: 'collectionRate' },
      { figure: 'outstandingCents' },
    ]),
    { report: 'payments', figure: 'receivedCents' },
    {
      report: 'arrears',
      figure: 'arrearsCents',
      isWarning: true,
      isAsOfToday: true,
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
