import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addCheckIn,
  findLabeledCheckpoint,
} from '@estatecrew/domain/patrol/checkIns.js';
import { parseLabelText } from '@estatecrew/domain/patrol/labels.js';
import { findCheckIn } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import { usePatrolStore } from './usePatrolStore.js';
import { useRecord, useWorkspace } from '../store/context.js';
import { showToast } from '../store/toasts.js';

const toPosition = fix =>
  fix && {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    isMocked: fix.isMocked,
  };

/** `recordCheckIn(checkpoint, fix)` and `recordScan(labelText)` queue a check-in on `run`, or throw why not. */
export function useRecordCheckIn(run) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const route = useRecord('routes', run?.routeId);
  const tracker = usePatrolStore(state => state.tracker);

  async function recordCheckIn({ id, name }, fix, qrToken) {
    // A camera reports one label many times.
    if (!(qrToken && findCheckIn(run, id))) {
      await workspace.dispatch(addCheckIn, {
        recordId: run.id,
        payload: { checkpointId: id, qrToken, ...toPosition(fix) },
      });
    }
    showToast(t('patrol.checkedIn', { name }));
  }

  async function recordScan(text) {
    if (!run) {
      throw new DomainError('no_active_run', 'the member has no active run');
    }
    const qrToken = parseLabelText(text);
    const checkpoint = qrToken && findLabeledCheckpoint(run, route, qrToken);
    if (!checkpoint) {
      throw new DomainError(
        'label_mismatch',
        `the scanned text is not a label of run ${run.id}`,
      );
    }
    await recordCheckIn(checkpoint, tracker.getFreshFix(), qrToken);
  }

  return { recordCheckIn, recordScan };
}
