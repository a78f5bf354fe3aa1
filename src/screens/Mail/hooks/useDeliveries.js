import { useEffect, useRef, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

const PAGE_SIZE = 50;

async function fetchDeliveries(api, parameters, pageCount) {
  const { data, hasMore } = await api.getPages(
    '/mail-deliveries',
    { ...parameters, limit: PAGE_SIZE },
    pageCount * PAGE_SIZE,
  );
  return { deliveries: data, hasMore };
}

/** Returns `{ deliveries, hasMore, error, loadMore }`. Deliveries are not synced, so each change of `mailing` reloads them. */
export function useDeliveries(
  { id: mailingId, changeSeq },
  { statusGroup, search },
) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [pageCount, setPageCount] = useState(1);
  const [outcome, setOutcome] = useState({});
  const requestCount = useRef(0);
  useEffect(() => {
    const requestIndex = requestCount.current++;
    // A mailing may change faster than responses arrive, so any newer response is shown.
    fetchDeliveries(api, { mailingId, statusGroup, search }, pageCount)
      .catch(error => ({ error }))
      .then(result =>
        setOutcome(shown =>
          shown.requestIndex > requestIndex
            ? shown
            : { ...result, requestIndex },
        ),
      );
  }, [api, mailingId, changeSeq, statusGroup, search, pageCount, isOnline]);
  return { ...outcome, loadMore: () => setPageCount(pageCount + 1) };
}
