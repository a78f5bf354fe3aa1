import { runQuery } from '@estatecrew/domain/core/query.js';
import { renderReceiptPages } from '@estatecrew/domain/ledger/printedPages.js';
import { useEffect, useMemo } from 'react';
import { useFormats } from '../../../hooks/useFormats.js';
import {
  usePlatform,
  useRecordMap,
  useStoreApi,
  useWorkspace,
} from '../../../store/context.js';

/** The parameter of `describeReceipt` for the group of `receipt`, from the local `records`. */
function selectGroup(records, { groupId, recorderId }) {
  const receipts = runQuery(records.receipts.values(), {
    filter: { groupId },
    sort: ['receiptNo', 'id'],
  });
  const listRecords = (entity, field) =>
    receipts.flatMap(receipt => records[entity].get(receipt[field]) ?? []);
  return {
    receipts,
    exceptions: listRecords('paymentExceptions', 'id'),
    reversals: listRecords('receipts', 'reversalId'),
    recorderName: records.members.get(recorderId)?.name,
  };
}

/** Fetches the records of the receipt's group that may have left the cache. Offline, the cached ones serve. */
const fetchGroup = (workspace, { id, groupId, heldCents, reversalId }) =>
  Promise.allSettled([
    groupId !== id && workspace.fetchPage('receipts', { groupId, limit: 200 }),
    (groupId !== id || heldCents > 0) &&
      workspace.fetchPage('paymentExceptions', { groupId, limit: 200 }),
    reversalId && workspace.fetchPage('receipts', { groupId: reversalId }),
  ]);

export function useReceiptGroup(receipt) {
  const workspace = useWorkspace();
  const receipts = useRecordMap('receipts');
  const paymentExceptions = useRecordMap('paymentExceptions');
  const members = useRecordMap('members');
  const { id, groupId, heldCents, reversalId } = receipt;
  useEffect(() => {
    fetchGroup(workspace, { id, groupId, heldCents, reversalId });
  }, [workspace, id, groupId, heldCents, reversalId]);
  return useMemo(
    () => selectGroup({ receipts, paymentExceptions, members }, receipt),
    [receipts, paymentExceptions, members, receipt],
  );
}

/** Returns `printReceipts(receipts)`, which prints each of their groups once. */
export function usePrintReceipts() {
  const { documentPrinter } = usePlatform();
  const workspace = useWorkspace();
  const store = useStoreApi();
  const formats = useFormats();
  return async receipts => {
    const distinct = [
      ...new Map(receipts.map(receipt => [receipt.groupId, receipt])).values(),
    ];
    for (const receipt of store.getState().isOnline ? distinct : []) {
      await fetchGroup(workspace, receipt);
    }
    await workspace.loadEntities();
    const { records } = store.getState();
    const groups = distinct.map(receipt => selectGroup(records, receipt));
    await documentPrinter.printDocument(renderReceiptPages(formats, groups));
  };
}
