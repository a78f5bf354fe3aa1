import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

/**
 * Returns `{ data, error, reload }` of `fetchData(api, ...request)`. It reloads when the screen is shown
 * again or the connection changes; `data` then stays until the response, and after a failure.
 */
export function useFigures(fetchData, ...request) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const isFocused = useIsFocused();
  const requestText = JSON.stringify(request);
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const settleRequest = fields =>
      isCurrent &&
      setOutcome(previous => ({
        ...(previous.requestText === requestText && previous),
        requestText,
        ...fields,
      }));
    if (isFocused) {
      fetchData(api, ...JSON.parse(requestText)).then(
        data => settleRequest({ data, error: null }),
        error => settleRequest({ error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, fetchData, requestText, isOnline, isFocused, reloadCount]);

  const { data, error } = outcome.requestText === requestText ? outcome : {};
  return {
    data,
    error,
    reload() {
      setOutcome(previous => ({ ...previous, error: null }));
      setReloadCount(reloadCount + 1);
    },
  };
}
