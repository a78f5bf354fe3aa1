import { useEffect, useState } from 'react';
import { useAppStore } from '../../src/store/context.js';

const POLL_INTERVAL_MS = 1500;

/** The `data` of the dev server's route `path`, or an empty list while the request fails. */
export function usePolledList(path) {
  const getApi = useAppStore(state => state.getApi);
  const [entries, setEntries] = useState([]);
  useEffect(() => {
    const loadEntries = () =>
      getApi()
        .get(path)
        .then(
          ({ data }) => setEntries(data),
          () => setEntries([]),
        );
    loadEntries();
    const timer = setInterval(loadEntries, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getApi, path]);
  return entries;
}
