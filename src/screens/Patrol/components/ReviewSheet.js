import { reviewPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import TextField from '../../../components/forms/TextField.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';

export default function ReviewSheet({ run, title, onClose }) {
  const { t } = useTranslation();
  const form = useCommandForm(reviewPatrolRun, {
    recordId: run.id,
    draftKey: `patrolReview:${run.id}`,
    initialValues: { note: '' },
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      title={title}
      subtitle={run.routeName}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        label={t('patrol.review.note')}
        hint={t('patrol.review.hint')}
        isOptional={!run.flagged}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
