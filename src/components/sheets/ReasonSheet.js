import { useTranslation } from 'react-i18next';
import { useCommandForm } from '../../hooks/forms/useCommandForm.js';
import ReasonFormSheet from './ReasonFormSheet.js';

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
    <ReasonFormSheet
      {...{ form, title, subtitle, message, name, onClose }}
      isOptional={field.optional}
    />
  );
}
