import {
  getAnswerPath,
  gradeValue,
} from '@estatecrew/domain/checks/answers.js';
import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Screen from '../../../components/layout/Screen.js';
import SubmitButton from '../../../components/forms/SubmitButton.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRecord, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';
import { getDraftKey, listDraftAnswers } from '../utils/answerDraft.js';
import CheckItemCard from './CheckItemCard.js';
import TaskSummary from './TaskSummary.js';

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

export default function CheckForm({ task }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const device = useRecord('devices', task.deviceId);
  const area = useRecord('areas', task.areaId);
  const form = useForm({
    draftKey: getDraftKey(task),
    initialValues: { answers: {}, note: null, photoKeys: [] },
    async onSubmit(values) {
      await workspace.dispatch(completeCheckTask, {
        recordId: task.id,
        payload: { ...values, answers: listDraftAnswers(task, values) },
      });
      showToast(t('checks.submitted'));
    },
  });
  const itemCount = task.items.length;
  const answeredCount = task.items.filter(
    item => !gradeValue(item, form.values.answers[item.id]?.value).errorCode,
  ).length;
  return (
    <Screen
      title={task.name}
      subtitle={joinParts(
        device?.code ?? area?.name,
        t('checks.progress', { answeredCount, itemCount }),
      )}
      form={{ error: summarizeError(task, form) }}
      footer={
        <SubmitButton
          form={form}
          icon="checkmark"
          label={t(`checks.submit.${task.kind}`)}
        />
      }
    >
      <ProgressBar fraction={answeredCount / itemCount} />
      {task.items.map((item, index) => (
        <CheckItemCard
          key={item.id}
          form={form}
          task={task}
          item={item}
          number={index + 1}
        />
      ))}
      <Card>
        <TextField
          form={form}
          name="note"
          label={t('checks.fields.note')}
          isOptional
          multiline
        />
        <PhotoField form={form} isOptional />
      </Card>
      <TaskSummary task={task} />
    </Screen>
  );
}
