import { declineReport } from '@estatecrew/domain/inbox/residentReports.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRecordMap } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';

/** Declines the reports in `records` with one reason. */
export default function DeclineSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const reports = useRecordMap('residentReports');
  const form = useForm({
    initialValues: { reason: '' },
    async onSubmit(payload) {
      // At its current version, a report that a colleague has handled is rejected with that cause.
      const current = records.map(({ id }) => reports.get(id));
      await dispatchEach(declineReport, current, payload);
      showToast(t('commands.declineReport'));
      onDone?.();
      onClose();
    },
  });
  return (
    <FormSheet
      isDestructive
      title={t('inbox.declineTitle', { count: records.length })}
      submitLabel={t('inbox.decline')}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('inbox.fields.reason')}
        hint={t('inbox.declineHint')}
        multiline
      />
    </FormSheet>
  );
}
