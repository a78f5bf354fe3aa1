import { commands } from '@estatecrew/domain/registry.js';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../forms/AssigneeField.js';
import FormSheet from '../../sheets/FormSheet.js';
import PhotoField from '../../photos/PhotoField.js';
import TextField from '../../forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useWorkspace } from '../../../store/context.js';
import { TEXT_FIELDS } from './useQueueText.js';

const MULTILINE_FIELDS = ['description', 'text', 'note', 'reason'];
const FIELD_COMPONENTS = { assigneeId: AssigneeField, photoKeys: PhotoField };

export const getDraftKey = ({ localId }) => `resend:${localId}`;

export const listEditableFields = ({ op, payload }) =>
  [...TEXT_FIELDS, ...Object.keys(FIELD_COMPONENTS)].filter(
    field => field in payload && field in commands[op].schema.fields,
  );

/** Edits the text, assignee and photos of a rejected item, and queues it again. */
export default function EditItemSheet({ item, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const form = useForm({
    draftKey: getDraftKey(item),
    initialValues: item.payload,
    onSubmit: payload => workspace.resend(item.localId, payload).then(onClose),
  });
  return (
    <FormSheet
      title={t('sync.remedies.editAndResend')}
      form={form}
      onClose={onClose}
      submitLabel={t('sync.remedies.resend')}
    >
      {listEditableFields(item).map(field => {
        const FieldComponent = FIELD_COMPONENTS[field];
        return FieldComponent ? (
          <FieldComponent key={field} form={form} />
        ) : (
          <TextField
            key={field}
            form={form}
            name={field}
            label={t(`sync.fields.${field}`)}
            multiline={MULTILINE_FIELDS.includes(field)}
          />
        );
      })}
    </FormSheet>
  );
}
