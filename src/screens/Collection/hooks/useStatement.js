import { useRecords } from '../../../hooks/useRecords.js';
import { useServerData } from '../../../hooks/useServerData.js';

/**
 * Returns `{ statement, error, hasUnsynced, reload }` for the account `residentId`. It reloads
 * when one of the account's bills or receipts syncs, or the connection changes.
 */
export function useStatement(residentId, { from, to } = {}) {
  const query = { filter: { residentId } };
  const records = [
    ...useRecords('bills', query),
    ...useRecords('receipts', query),
    ...useRecords('credits', query),
  ];
  const { data, ...state } = useServerData(
    `/residents/${residentId}/statement`,
    { from, to },
    records.map(({ changeSeq }) => changeSeq).join(),
  );
  return {
    ...state,
    statement: data,
    hasUnsynced: records.some(({ isUnsynced }) => isUnsynced),
  };
}
