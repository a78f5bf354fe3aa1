import { getAnswerPath } from '@estatecrew/domain/checks/answers.js';
import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import {
  setScannedDevice,
  useIsLabelScanned,
} from '../../../components/records/checks/labelScans.js';
import { isSameInput } from '../../../hooks/forms/draftValues.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useWorkspace } from '../../../store/context.js';
import { getDraftKey, listDraftAnswers } from '../utils/answerDraft.js';

const NO_INPUT = { answers: {}, note: null, photoKeys: [] };

const hasChanges = ({ task, ...input }) => !isSameInput(input, NO_INPUT);

/** The form's error, naming the rejected items, which may be out of view in a long checklist. */
function summarizeError({ items }, form) {
  const numbers = items.flatMap(({ id }, index) =>
    ['value', 'note'].some(field => form.getError(getAnswerPath(id, field)))
      ? [index + 1]
      : [],
  );
  return numbers.length > 0
    ? { code: 'items_incomplete', details: { numbers: numbers.join(', ') } }
    : form.error;
}

/**
 * The useForm form that completes `task` and calls `onDone(result)`. With `passesByDefault`, an
 * unanswered pass/fail item passes. It also has `isLabelScanned`, `errorSummary`, and
 * `loadTask(nextTask)`, which the event that changes `task` must call.
 */
export function useCheckForm(task, { passesByDefault, onDone }) {
  const workspace = useWorkspace();
  const { id, items, deviceId } = task;
  const isLabelScanned = useIsLabelScanned(deviceId);
  const applyDefault = (answer, index) =>
    passesByDefault && items[index].answer === 'passfail'
      ? { ...answer, value: answer.value ?? 'pass' }
      : answer;
  const form = useForm({
    draftKey: getDraftKey(id),
    // With its copy of `task`, a draft can be submitted once the member no longer sees the task.
    initialValues: { ...NO_INPUT, task },
    hasChanges,
    async onSubmit(values) {
      const result = await workspace.dispatch(completeCheckTask, {
        recordId: id,
        targetCopy: task,
        payload: {
          ...values,
          isLabelScanned,
          answers: listDraftAnswers(task, values).map(applyDefault),
        },
      });
      setScannedDevice(null);
      onDone(result);
    },
  });
  return {
    ...form,
    isLabelScanned,
    errorSummary: summarizeError(task, form),
    loadTask: nextTask =>
      form.replaceValues({
        ...NO_INPUT,
        ...workspace.drafts.get(getDraftKey(nextTask.id)),
        task: nextTask,
      }),
  };
}
