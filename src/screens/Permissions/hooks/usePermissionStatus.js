import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useOnForeground } from '../../../hooks/useOnForeground.js';
import { usePlatform } from '../../../store/context.js';

/** Returns `[status, refreshStatus]` of the permission `name`. The status is null until it is read. */
export function usePermissionStatus(name) {
  const { devicePermissions } = usePlatform();
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(() => {
    devicePermissions.check(name).then(setStatus);
  }, [devicePermissions, name]);
  useFocusEffect(refreshStatus);
  useOnForeground(refreshStatus);
  return [status, refreshStatus];
}
