import { openScreen } from '../../../utils/navigate.js';

/** Opens the records behind a figure: of the total, or of the group `key` of `dimension`. */
export const openFigure = ({ report, figure, dimension, key }, { from, to }) =>
  openScreen('ReportRecords', {
    report,
    figure,
    from,
    to,
    ...(dimension && { dimension }),
    ...(key && { key }),
  });
