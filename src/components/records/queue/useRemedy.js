import { commands } from '@estatecrew/domain/registry.js';
import { useMember, useRecord, useWorkspace } from '../../../store/context.js';
import { hasFailed } from '../../../store/selectors.js';
import { listEditableFields } from './EditItemSheet.js';
import { useQueueText } from './useQueueText.js';

/** The key under `sync.remedies` of the way in which a failed group can still be sent, or null. */
export function useRemedy({ status, causes: [item], items }) {
  const workspace = useWorkspace();
  const member = useMember();
  const record = useRecord(item.entity, item.recordId);
  const editItem = useQueueText().getEditor(item);
  if (!member || !hasFailed(item)) {
    return null;
  }
  const isAllowed = workspace.canReapply(item);
  const hasNote = ({ op, payload }) =>
    commands[op].toNote?.(payload, { target: record });
  // The server may accept a note on a record that has left the cache, unless it has just rejected one.
  if (!isAllowed && (record || item.version) && items.some(hasNote)) {
    return 'postAsNote';
  }
  if (status === 'conflict') {
    return isAllowed ? 'reapply' : null;
  }
  return editItem || listEditableFields(item).length > 0
    ? 'editAndResend'
    : 'resend';
}
