import { useRef } from 'react';
import { useWorkspace } from '../../store/context.js';
import { createLocalId } from '../../utils/localIds.js';

/**
 * Returns `runCommand(options)`, as `workspace.runOnServer`. A request that failed is repeated
 * under its idempotency key, so after a lost response the retry gets the first result.
 */
export function useServerCommand(command) {
  const workspace = useWorkspace();
  const pendingKeys = useRef(new Map());
  return async options => {
    const request = JSON.stringify(options);
    const localId = pendingKeys.current.get(request) ?? createLocalId();
    pendingKeys.current.set(request, localId);
    const result = await workspace.runOnServer(command, {
      localId,
      recordId: localId,
      ...options,
    });
    pendingKeys.current.delete(request);
    return result;
  };
}
