import { useEffect, useState } from 'react';
import { useAppStore, useRecord, useWorkspace } from '../../store/context.js';
import UnsentWorkProvider from '../records/queue/UnsentWorkProvider.js';
import LoadState from './LoadState.js';
import Screen from './Screen.js';

/** Fetches a record from the server, and again on request or when the connection changes. */
function RecordRequest({ entity, id }) {
  const workspace = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => {
    let isCurrent = true;
    setError(null);
    workspace
      .fetchRecord(entity, id)
      .catch(fetchError => isCurrent && setError(fetchError));
    return () => {
      isCurrent = false;
    };
  }, [workspace, entity, id, isOnline, retryCount]);
  return (
    <LoadState
      error={error}
      onRetry={
        error?.code !== 'not_found' && (() => setRetryCount(retryCount + 1))
      }
    />
  );
}

/**
 * Renders `children(record)` once the record has loaded, or at once without `id`. Until then
 * it is a Screen with `screenProps`. Either Screen shows the user's failed work on the record.
 */
export default function RecordLoader({ entity, id, children, ...screenProps }) {
  const record = useRecord(entity, id);
  return (
    <UnsentWorkProvider recordId={id}>
      {record || !id ? (
        children(record)
      ) : (
        <Screen {...screenProps}>
          <RecordRequest entity={entity} id={id} />
        </Screen>
      )}
    </UnsentWorkProvider>
  );
}
