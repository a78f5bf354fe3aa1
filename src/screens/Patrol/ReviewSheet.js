import { reviewPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../components/FormSheet.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useWorkspace } from '../../store/context.js';

export default function ReviewSheet({ run, title, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useForm({
    draftKey: `patrolReview:${run.id}`,
    initialValues: { note: '' },
    async onSubmit(payload) {
      await workspace.dispatch(reviewPatrolRun, { recordId: run.id, payload });
      onClose();
    },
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
