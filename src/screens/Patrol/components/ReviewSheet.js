import { reviewPatrolRun } from '@estatecrew/domain/patrol/managerCommands.js';
import { canReviewRun } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import TextField from '../../../components/forms/TextField.js';
import { describeRuns } from '../../../components/records/patrol/runText.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useProject, useRecordMap } from '../../../store/context.js';

/** Reviews `runs` with one note. A flagged run is reviewed alone, which dismisses its flag. */
export default function ReviewSheet({ records: runs, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const currentRuns = useRecordMap('patrolRuns');
  const [{ id, flagged }] = runs;
  const form = useForm({
    draftKey: runs.length === 1 && `patrolReview:${id}`,
    initialValues: { note: '' },
    async onSubmit(payload) {
      // A colleague's review or late evidence may have changed one of several runs.
      const pendingRuns = runs
        .flatMap(run => currentRuns.get(run.id) ?? [])
        .filter(
          run => runs.length === 1 || (canReviewRun(run) && !run.flagged),
        );
      await dispatchEach(reviewPatrolRun, pendingRuns, payload);
      onDone?.();
      onClose();
    },
  });
  return (
    <FormSheet
      title={flagged ? t('patrol.review.dismiss') : t('patrol.review.mark')}
      subtitle={describeRuns(runs, useProject().timeZone)}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        label={t('patrol.review.note')}
        hint={t('patrol.review.hint')}
        isOptional={!flagged}
        multiline
        autoFocus={flagged}
      />
    </FormSheet>
  );
}
