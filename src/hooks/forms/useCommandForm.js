import { useWorkspace } from '../../store/context.js';
import { useForm } from './useForm.js';

/** A useForm form that queues `command`, on `recordId` if given, and then calls `onDone(result)`. */
export function useCommandForm(command, { recordId, onDone, ...formOptions }) {
  const workspace = useWorkspace();
  return useForm({
    ...formOptions,
    onSubmit: async payload =>
      onDone(await workspace.dispatch(command, { recordId, payload })),
  });
}
