import { useEffect, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useAppStore, useWorkspace } from '../../../store/context.js';

/**
 * Returns `{ statement, error, hasUnsynced, reload }` for the account `residentId`. It reloads
 * when one of the account's bills or receipts syncs, or the connection changes.
 */
export function useStatement(residentId, { from, to } = {}) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const query = { filter: { residentId } };
  const records = [
    ...useRecords('bills', query),
    ...useRecords('receipts', query),
    ...useRecords('credits', query),
  ];
  const changeSeqs = records.map(({ changeSeq }) => changeSeq).join();
  const requestKey = [residentId, from, to].join();
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const settleRequest = fields =>
      isCurrent && setOutcome({ requestKey, ...fields });
    api.get(`/residents/${residentId}/statement`, { from, to }).then(
      ({ data }) => settleRequest({ statement: data }),
      error => settleRequest({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [
    api,
    requestKey,
    residentId,
    from,
    to,
    changeSeqs,
    isOnline,
    reloadCount,
  ]);

  return {
    ...(outcome.requestKey === requestKey && outcome),
    hasUnsynced: records.some(({ isUnsynced }) => isUnsynced),
    reload() {
      setOutcome({});
      setReloadCount(reloadCount + 1);
    },
  };
}
