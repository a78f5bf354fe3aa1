import { COLORS } from '../../../constants/theme.js';

const assignReport = (report, entries) =>
  entries.map(entry => ({ report, ...entry }));

const ORDER_FIGURES = ['created', 'onTimeRate'];
const PATROL_FIGURES = ['done', 'missed', 'flagged'];
const CHECK_FIGURES = ['due', 'onTimeRate', 'passRate'];
const BILL_FIGURES = ['billedCents', 'collectedCents', 'collectionRate'];

/**
 * What the screen and the printed report show. A counter is one figure of a report's
 * total. A panel shows `figures` by `dimension`: a stacked chart if it has `colors`, and
 * otherwise a table whose bars draw `barFigure`, by default the first figure.
 */
export const SECTIONS = {
  orders: {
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
  },
  patrols: {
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
  },
  checks: {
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
  },
  fees: {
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
  },
};

export const SECTION_NAMES = Object.keys(SECTIONS);

export const listReportNames = sectionName => [
  ...new Set(SECTIONS[sectionName].counters.map(({ report }) => report)),
];

/** Whether no record lies behind any figure of the section. */
export const isSectionEmpty = (sectionName, reports) =>
  listReportNames(sectionName).every(
    name => Object.values(reports[name].groups).flat().length === 0,
  );

/** The name of the section that shows the figure, or undefined. */
export const findSectionName = ({ report, figure, dimension }) =>
  SECTION_NAMES.find(name =>
    [...SECTIONS[name].counters, ...SECTIONS[name].panels].some(
      entry =>
        entry.report === report &&
        entry.dimension === dimension &&
        (entry.figures ?? [entry.figure]).includes(figure),
    ),
  );
