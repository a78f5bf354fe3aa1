import { useEffect, useState } from 'react';
import { useAppStore, useRecord, useWorkspace } from '../store/context.js';

/** Returns `{ record, error }`. A record outside the cache is fetched from the server. */
export function useRecordDetail(entity, id) {
  const workspace = useWorkspace();
  const record = useRecord(entity, id);
  const isOnline = useAppStore(state => state.isOnline);
  const [error, setError] = useState(null);
  const isMissing = Boolean(id) && !record;
  useEffect(() => {
    setError(null);
    if (isMissing) {
      workspace.fetchRecord(entity, id).catch(setError);
    }
  }, [workspace, entity, id, isMissing, isOnline]);
  return { record, error };
}
