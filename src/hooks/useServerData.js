import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppStore, useWorkspace } from '../store/context.js';

/**
 * Returns `{ data, error, reload }` of `fetchData(api, ...request)`. It reloads when the screen is
 * shown again, and when the connection or `revision` changes. `data` then stays until the response,
 * and with `keepsDataOnError` also after a failure.
 */
export function useServerQuery(
  fetchData,
  request,
  { revision, keepsDataOnError },
) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const isFocused = useIsFocused();
  const requestText = JSON.stringify(request);
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    if (isFocused) {
      fetchData(api, ...JSON.parse(requestText)).then(
        data => isCurrent && setOutcome({ requestText, data }),
        error =>
          isCurrent &&
          setOutcome(previous => ({
            ...(keepsDataOnError &&
              previous.requestText === requestText &&
              previous),
            requestText,
            error,
          })),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [
    api,
    fetchData,
    requestText,
    revision,
    keepsDataOnError,
    isOnline,
    isFocused,
    reloadCount,
  ]);

  const { data, error } = outcome.requestText === requestText ? outcome : {};
  return {
    data,
    error,
    reload() {
      setOutcome(previous => ({ ...previous, error: undefined }));
      setReloadCount(count => count + 1);
    },
  };
}

const fetchRouteData = async (api, path, parameters) =>
  (await api.get(path, parameters)).data;

/** `useServerQuery` for the `data` of `GET path`. */
export const useServerData = (path, parameters, revision) =>
  useServerQuery(fetchRouteData, [path, parameters], { revision });
