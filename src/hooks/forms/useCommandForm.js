import { useState } from 'react';
import { useStoreApi, useWorkspace } from '../../store/context.js';
import { useForm } from './useForm.js';

/**
 * A useForm form that queues `command`, on `recordId` if given, and then calls `onDone(result)`.
 * A change of that record while the form is open is a conflict.
 */
export function useCommandForm(command, { recordId, onDone, ...formOptions }) {
  const workspace = useWorkspace();
  const store = useStoreApi();
  const [seenFields] = useState(() =>
    store.getState().records[command.entity].get(recordId),
  );
  return useForm({
    ...formOptions,
    onSubmit: async (payload, _values, reapplyOptions) =>
      onDone(
        await workspace.dispatch(command, {
          recordId,
          payload,
          ...(seenFields?.id === recordId && { seenFields }),
          ...reapplyOptions,
        }),
      ),
  });
}
