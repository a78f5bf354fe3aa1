import { DomainError } from '@estatecrew/domain/core/errors.js';
import { verifyPosition } from '@estatecrew/domain/patrol/checkIns.js';
import {
  isAccurate,
  suggestCheckpoint,
} from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useIsTracked, usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { usePermissionGate } from '../../../hooks/usePermissionGate.js';
import ScanLabelSheet from '../components/ScanLabelSheet.js';
import { useRecordCheckIn } from '../../../hooks/useRecordCheckIn.js';

function assertAccuracy(fix) {
  if (!isAccurate(fix)) {
    throw new DomainError(
      'fix_inaccurate',
      `accuracyM ${fix.accuracyM} is over the limit`,
      {
        details: { accuracyM: Math.ceil(fix.accuracyM) },
      },
    );
  }
}

/**
 * `checkIn(checkpoint)` checks in there, or without an argument at the checkpoint
 * that the guard has reached. An indoor one opens the scanner. Render `checkInSheet`.
 */
export function useCheckIn(run) {
  const { recordCheckIn, recordScan } = useRecordCheckIn(run);
  const tracker = usePatrolStore(state => state.tracker);
  const isTracked = useIsTracked(run);
  const camera = usePermissionGate('camera');
  const [isScanning, setIsScanning] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  async function waitForFix() {
    if (!isTracked) {
      throw new DomainError(
        'run_not_tracked',
        `this device has no recording of run ${run.id}`,
      );
    }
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
      assertAccuracy(fix);
      await recordCheckIn(checkpoint, fix);
      return;
    }
    if (fix) {
      verifyPosition(checkpoint, fix);
    }
    setIsScanning(Boolean(await camera.ensurePermission()));
  });

  const closeScanner = () => setIsScanning(false);
  const checkInSheet = isScanning ? (
    <ScanLabelSheet
      onScan={text => recordScan(text).then(closeScanner)}
      onClose={closeScanner}
    />
  ) : (
    camera.permissionSheet
  );
  return { checkIn, isLocating, checkInSheet };
}
