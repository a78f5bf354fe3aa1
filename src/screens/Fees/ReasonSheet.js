import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import FormSheet from '../../components/FormSheet.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useWorkspace } from '../../store/context.js';

/** Confirms an irreversible `command` on `record`. The command's payload is one text. */
export default function ReasonSheet({
  command,
  record,
  subtitle,
  message,
  onClose,
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [[name, field]] = Object.entries(command.schema.describe().fields);
  const title = t(`fees.commands.${command.name}`);
  const form = useForm({
    draftKey: `${command.name}:${record.id}`,
    async onSubmit(payload) {
      await workspace.dispatch(command, { recordId: record.id, payload });
      onClose();
    },
  });
  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      form={form}
      onClose={onClose}
      isDestructive
      submitLabel={title}
    >
      <AppText>{message}</AppText>
      <TextField
        form={form}
        name={name}
        label={t(`fees.fields.${name}`)}
        isOptional={field.optional}
        multiline
      />
    </FormSheet>
  );
}
