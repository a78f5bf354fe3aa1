import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

/**
 * Returns `{ data, error, reload }` for `GET path`. It reloads when the screen is shown again, and
 * when the connection or `revision` changes; `data` then stays until the response.
 */
export function useServerData(path, parameters, revision) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const isFocused = useIsFocused();
  const parameterText = JSON.stringify(parameters);
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    if (isFocused) {
      api
        .get(path, JSON.parse(parameterText))
        .catch(error => ({ error }))
        .then(
          ({ data, error }) =>
            isCurrent && setOutcome({ parameterText, data, error }),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, path, parameterText, revision, isOnline, isFocused, reloadCount]);

  const { data, error } =
    outcome.parameterText === parameterText ? outcome : {};
  return {
    data,
    error,
    reload() {
      setOutcome(current => ({ ...current, error: undefined }));
      setReloadCount(count => count + 1);
    },
  };
}
