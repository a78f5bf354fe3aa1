import { gradeValue } from '@estatecrew/domain/checks/answers.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Screen from '../../../components/layout/Screen.js';
import SubmitButton from '../../../components/forms/SubmitButton.js';
import TextField from '../../../components/forms/TextField.js';
import { useRecord } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';
import { useCheckForm } from '../hooks/useCheckForm.js';
import CheckItemCard from './CheckItemCard.js';
import DiscardAnswersNote from './DiscardAnswersNote.js';
import ObstacleButtons from './ObstacleButtons.js';
import TaskSummary from './TaskSummary.js';

/** `onDiscard` is given for a draft whose task is no longer the member's to do. With `isCopy`, they no longer see it. */
export default function CheckForm({ task, isCopy, onDiscard, onDone }) {
  const { t } = useTranslation();
  const device = useRecord('devices', task.deviceId);
  const area = useRecord('areas', task.areaId);
  const form = useCheckForm(task, {
    onDone(result) {
      showToast(
        result.doneAt ? t('checks.submitted') : t('checks.attemptRecorded'),
      );
      onDone(result);
    },
  });
  const itemCount = task.items.length;
  const answeredCount = task.items.filter(item => {
    const { value, isNotApplicable } = form.values.answers[item.id] ?? {};
    return isNotApplicable || !gradeValue(item, value).errorCode;
  }).length;
  return (
    <Screen
      title={task.name}
      subtitle={joinParts(
        device?.code ?? area?.name,
        t('checks.progress', { answeredCount, itemCount }),
      )}
      form={{ error: form.errorSummary }}
      footer={
        <SubmitButton
          form={form}
          icon="checkmark"
          label={t(`checks.submit.${task.kind}`)}
        />
      }
    >
      {onDiscard && (
        <DiscardAnswersNote
          text={t('checks.unsubmitted.canSubmit')}
          onDiscard={onDiscard}
        />
      )}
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
      {!onDiscard && <ObstacleButtons task={task} />}
      {!isCopy && <TaskSummary task={task} />}
    </Screen>
  );
}
