import { useRef } from 'react';
import { useWorkspace } from '../../../store/context.js';

/**
 * Returns `saveEdit(payload)`, which runs `command` on the server at the version that `record`
 * had when the form opened. After a conflict, the next save applies to the reloaded record.
 */
export function useServerEdit(command, record) {
  const workspace = useWorkspace();
  const seenVersion = useRef(record.version);
  return payload =>
    workspace
      .runOnServer(command, {
        recordId: record.id,
        version: seenVersion.current,
        payload,
      })
      .catch(error => {
        if (error.code === 'version_conflict') {
          seenVersion.current = undefined;
        }
        throw error;
      });
}
