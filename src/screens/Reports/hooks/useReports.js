import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

/** Resolves to the reports of `names` for the period, by name. */
export async function fetchReports(api, names, { from, to }) {
  const responses = await Promise.all(
    names.map(name => api.get(`/reports/${name}`, { from, to })),
  );
  return Object.fromEntries(
    names.map((name, index) => [name, responses[index].data]),
  );
}

/**
 * Returns `{ reports, error, reload }`. It reloads when the screen is shown again or the
 * connection changes; `reports` then stays until the response, and after a failure.
 */
export function useReports(names, { from, to }) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const isFocused = useIsFocused();
  const requestText = JSON.stringify([names, { from, to }]);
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
      fetchReports(api, ...JSON.parse(requestText)).then(
        reports => settleRequest({ reports, error: null }),
        error => settleRequest({ error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, requestText, isOnline, isFocused, reloadCount]);

  const { reports, error } = outcome.requestText === requestText ? outcome : {};
  return {
    reports,
    error,
    reload() {
      setOutcome(previous => ({ ...previous, error: null }));
      setReloadCount(reloadCount + 1);
    },
  };
}
