import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.js';
import AppText from '../ui/AppText.js';
import FormSheet from './FormSheet.js';

/** A destructive FormSheet with `children`, `message`, and the text field `name` of `form`. */
export default function ReasonFormSheet({
  form,
  title,
  message,
  name = 'reason',
  isOptional,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <FormSheet
      isDestructive
      form={form}
      title={title}
      submitLabel={title}
      {...sheetProps}
    >
      {children}
      <AppText>{message}</AppText>
      <TextField
        form={form}
        name={name}
        label={t(`fees.fields.${name}`)}
        isOptional={isOptional}
        multiline
      />
    </FormSheet>
  );
}
