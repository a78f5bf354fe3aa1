import {
  defineObjectField,
  defineTextField,
} from '@estatecrew/domain/core/fields.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import OptionSheet from '../../../components/sheets/OptionSheet.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { listChoiceOptions } from '../utils/importText.js';

const schema = defineObjectField({ text: defineTextField(200).required() });

/** Asks for the value that a field of `layout` has in every row. `onChange` gets it as text. */
export default function FixedValueSheet({
  layout: { fields, firstRows, headerRowNumber },
  field,
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const { titleKey, choices } = fields.find(each => each.field === field);
  const form = useForm({
    schema,
    initialValues: { text: value ?? '' },
    onSubmit({ text }) {
      onClose();
      onChange(text);
    },
  });
  const [firstRow] = firstRows;
  const sheetProps = {
    title: t('imports.fixedValue'),
    subtitle: firstRow.rowNumber < headerRowNumber && firstRow.text,
    onClose,
  };
  return choices ? (
    <OptionSheet
      {...sheetProps}
      options={listChoiceOptions(choices)}
      value={value}
      onChange={onChange}
    />
  ) : (
    <FormSheet {...sheetProps} form={form} submitLabel={t('common.done')}>
      <TextField
        autoFocus
        form={form}
        name="text"
        label={t(titleKey)}
        hint={field === 'period' && t('imports.periodHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
