import { useEffect, useState } from 'react';
import PermissionSheet from '../components/sheets/PermissionSheet.js';
import { isPermissionUsable, PERMISSIONS } from '../constants/permissions.js';
import { usePlatform, useStoreApi } from '../store/context.js';

/**
 * Requests the permission `name` when it is first needed. Render `permissionSheet`.
 * `ensurePermission()` resolves to a usable status, or to null if the user declines.
 * An optional permission is offered once, and after that only with `isUserRequest`.
 */
export function usePermissionGate(name) {
  const { devicePermissions } = usePlatform();
  const store = useStoreApi();
  const [prompt, setPrompt] = useState(null);

  // The caller continues only after the sheet has unmounted, because iOS presents one modal at a time.
  useEffect(() => {
    if (prompt?.isClosed) {
      prompt.resolve(prompt.status);
    }
  }, [prompt]);

  async function ensurePermission({ isUserRequest } = {}) {
    const status = await devicePermissions.check(name);
    if (isPermissionUsable(status)) {
      return status;
    }
    if (PERMISSIONS[name].isOptional && !isUserRequest) {
      const { settings, saveSettings } = store.getState();
      const { offeredPermissions = [] } = settings;
      if (
        ['unavailable', 'blocked'].includes(status) ||
        offeredPermissions.includes(name)
      ) {
        return null;
      }
      await saveSettings({ offeredPermissions: [...offeredPermissions, name] });
    }
    return new Promise(resolve => setPrompt({ status, resolve }));
  }

  const permissionSheet = prompt && !prompt.isClosed && (
    <PermissionSheet
      name={name}
      initialStatus={prompt.status}
      onClose={status => setPrompt({ ...prompt, status, isClosed: true })}
    />
  );
  return { ensurePermission, permissionSheet };
}
