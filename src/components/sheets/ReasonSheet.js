import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText.js';
import FormSheet from './FormSheet.js';
import TextField from '../forms/TextField.js';
import { useCommandForm } from '../../hooks/forms/useCommandForm.js';

/** Confirms an irreversible `command` on `record`. The command's payload is one text. */
export default function ReasonSheet({
  command,
  record,
  subtitle,
  message,
  onClose,
}) {
  const { t } = useTranslation();
  const [[name, field]] = Object.entries(command.schema.describe().fields);
  const title = t(`commands.${command.name}`);
  const form = useCommandForm(command, {
    recordId: record.id,
    draftKey: `${command.name}:${record.id}`,
    onDone: () => onClose(),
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
