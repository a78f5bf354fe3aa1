import { wasReceivedLate } from '@estatecrew/domain/core/time.js';
import {
  getExpectedSteps,
  listUncheckedCheckpoints,
} from '@estatecrew/domain/patrol/rules.js';
import { t } from 'i18next';
import { formatRecentTime } from '../../../utils/dates.js';

export const formatMeters = meters =>
  t('patrol.meters', { meters: Math.round(meters) });

export const describeFlag = ({ distanceM, steps }) =>
  t('patrol.flagFigures', {
    distanceM,
    steps,
    expected: getExpectedSteps(distanceM),
  });

export const describeProgress = run =>
  t('patrol.progress', {
    checked: run.checkpoints.length - listUncheckedCheckpoints(run).length,
    total: run.checkpoints.length,
  });

/** Says when the server received an action, if that was much later than `at`. */
export const describeReceipt = (at, receivedAt, timeZone) =>
  wasReceivedLate(at, receivedAt) &&
  t('patrol.received', { time: formatRecentTime(receivedAt, timeZone, at) });
