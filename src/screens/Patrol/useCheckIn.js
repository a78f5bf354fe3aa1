import { DomainError } from '@estatecrew/domain/core/errors.js';
import {
  addCheckIn,
  findLabeledCheckpoint,
  verifyPosition,
} from '@estatecrew/domain/patrol/checkIns.js';
import { parseLabelText } from '@estatecrew/domain/patrol/labels.js';
import { suggestCheckpoint } from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { usePatrolStore } from '../../hooks/usePatrolStore.js';
import { usePermissionGate } from '../../hooks/usePermissionGate.js';
import { useRecord, useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import ScanLabelSheet from './ScanLabelSheet.js';

const toPosition = fix =>
  fix && {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    isMocked: fix.isMocked,
  };

/**
 * `checkIn(checkpoint)` checks in there, or without an argument at the checkpoint
 * that the guard has reached. An indoor one opens the scanner. Render `checkInSheet`.
 */
export function useCheckIn(run) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const route = useRecord('routes', run.routeId);
  const tracker = usePatrolStore(state => state.tracker);
  const camera = usePermissionGate('camera');
  const [isScanning, setIsScanning] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  async function recordCheckIn({ id, name }, fix, qrToken) {
    await workspace.dispatch(addCheckIn, {
      recordId: run.id,
      payload: { checkpointId: id, qrToken, ...toPosition(fix) },
    });
    showToast(t('patrol.checkedIn', { name }));
  }

  async function recordScan(text) {
    const qrToken = parseLabelText(text);
    const checkpoint = qrToken && findLabeledCheckpoint(run, route, qrToken);
    if (!checkpoint) {
      throw new DomainError(
        'label_mismatch',
        `the scanned text is not a label of run ${run.id}`,
      );
    }
    await recordCheckIn(checkpoint, tracker.getFreshFix(), qrToken);
    setIsScanning(false);
  }

  async function waitForFix() {
    setIsLocating(true);
    const fix = await tracker.waitForFreshFix();
    setIsLocating(false);
    if (!fix) {
      throw new DomainError('location_unavailable', 'no fresh fix arrived');
    }
    return fix;
  }

  const checkIn = useAction(async chosen => {
    const findCheckpoint = fix => chosen ?? suggestCheckpoint(run, fix);
    const fix =
      tracker.getFreshFix() ??
      (findCheckpoint(null).isIndoor ? null : await waitForFix());
    const checkpoint = findCheckpoint(fix);
    if (!checkpoint.isIndoor) {
      await recordCheckIn(checkpoint, fix);
      return;
    }
    if (fix) {
      verifyPosition(checkpoint, fix);
    }
    setIsScanning(Boolean(await camera.ensurePermission()));
  });

  const checkInSheet = isScanning ? (
    <ScanLabelSheet onScan={recordScan} onClose={() => setIsScanning(false)} />
  ) : (
    camera.permissionSheet
  );
  return { checkIn, isLocating, checkInSheet };
}
