import { useState } from 'react';
import { useStoreApi } from '../../store/context.js';
import { hasFailed } from '../../store/selectors.js';

/** The failed queue item `localId` as it was when the form opened, if there is one. */
export function useRejectedItem(localId) {
  const store = useStoreApi();
  const [rejectedItem] = useState(() =>
    store
      .getState()
      .queueItems.find(item => item.localId === localId && hasFailed(item)),
  );
  return rejectedItem;
}
