import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { isPermissionUsable } from '../../../constants/permissions.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useOnForeground } from '../../../hooks/useOnForeground.js';
import { useIsTracked, usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { usePermissionGate } from '../../../hooks/usePermissionGate.js';
import { usePlatform, useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import { describeError } from '../../../utils/errorText.js';

/** Shows each condition that limits the tracking of the active `run`, with the action that resolves it. */
export default function TrackingNotes({ run }) {
  const { t } = useTranslation();
  const { devicePermissions } = usePlatform();
  const { timeZone } = useProject();
  const { tracker, isLoaded, interruption, locationError, storageError } =
    usePatrolStore(state => state);
  const isTracked = useIsTracked(run);
  const { ensurePermission, permissionSheet } = usePermissionGate('location');
  const [permission, setPermission] = useState('granted');
  const errorCode = locationError?.code;
  useEffect(() => {
    devicePermissions.check('location').then(setPermission);
  }, [devicePermissions, errorCode]);
  useOnForeground(() =>
    devicePermissions.check('location').then(setPermission),
  );

  const startTracking = useAction(async () => {
    const status = await ensurePermission();
    if (status) {
      setPermission(status);
      await (isTracked ? tracker.waitForFreshFix() : tracker.adoptRun(run));
    }
  });

  function renderTrackingNote() {
    if (isLoaded && !isTracked) {
      return (
        <Note text={t('patrol.tracking.elsewhere')}>
          <Button
            variant="link"
            label={t('patrol.tracking.trackHere')}
            onPress={startTracking}
          />
        </Note>
      );
    }
    if (locationError || !isPermissionUsable(permission)) {
      return (
        <Note
          text={describeError(locationError ?? { code: 'location_denied' })}
        >
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={startTracking}
          />
        </Note>
      );
    }
    return (
      permission === 'while-using' && (
        <Note text={t('patrol.tracking.whileUsing')}>
          {devicePermissions.openSettings && (
            <Button
              variant="link"
              label={t('patrol.tracking.allowAlways')}
              onPress={() => devicePermissions.openSettings('location')}
            />
          )}
        </Note>
      )
    );
  }

  return (
    <>
      {renderTrackingNote()}
      {interruption && (
        <Note
          text={t('trackingStopped.note', {
            from: formatTime(interruption.from, timeZone),
            to: formatTime(interruption.to, timeZone),
          })}
        />
      )}
      {storageError && (
        <Note role="alert" tone="red" text={describeError(storageError)} />
      )}
      {permissionSheet}
    </>
  );
}
