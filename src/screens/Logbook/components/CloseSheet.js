import { closeLogEntry } from '@estatecrew/domain/logbook/commands.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { showToast } from '../../../store/toasts.js';
import { formatList } from '../../../utils/text.js';
import { describeEntry } from '../utils/entryText.js';

const { schema } = closeLogEntry;
const parcelSchema = schema.shape({ text: schema.fields.text.required() });

/** Closes the entries in `records` with one text, which for parcels names who collected them. */
export default function CloseSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const hasParcel = records.some(({ kind }) => kind === 'parcel');
  const form = useForm({
    schema: hasParcel ? parcelSchema : schema,
    initialValues: { text: '' },
    async onSubmit(payload) {
      await dispatchEach(closeLogEntry, records, payload);
      showToast(t('recordForm.saved'));
      onDone?.();
      onClose();
    },
  });
  const [{ kind }] = records;
  return (
    <FormSheet
      title={
        records.every(entry => entry.kind === kind)
          ? t(`logbook.closeActions.${kind}`)
          : t('logbook.closeEntries')
      }
      subtitle={formatList(records.map(entry => describeEntry(entry).title))}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={hasParcel ? t('logbook.collector') : t('logbook.kinds.note')}
        isOptional={!hasParcel}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
