import { getBaseFigure, REPORTS } from '@estatecrew/domain/reports/catalog.js';

export const getReportEntity = ({ report }) => REPORTS[report].entity;

/** The function that gives a record's share of a figure of money, or undefined for another figure. */
export const getCentsReader = ({ report, figure }) =>
  REPORTS[report].figures[getBaseFigure(report, figure)].getCents;
