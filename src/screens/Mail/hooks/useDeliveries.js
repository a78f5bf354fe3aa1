import { useEffect, useRef, useState } from 'react';
import { useAppStore, useWorkspace } from '../../../store/context.js';

const PAGE_SIZE = 50;

async function fetchPages(api, parameters, pageCount) {
  const deliveries = [];
  let cursor;
  do {
    const page = await api.get('/mail-deliveries', {
      ...parameters,
      cursor,
      limit: PAGE_SIZE,
    });
    deliveries.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor && deliveries.length < pageCount * PAGE_SIZE);
  return { deliveries, hasMore: Boolean(cursor) };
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
    fetchPages(api, { mailingId, statusGroup, search }, pageCount)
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
