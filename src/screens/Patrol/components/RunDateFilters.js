import { useTranslation } from 'react-i18next';
import Field, { getInputStyle } from '../../../components/forms/Field.js';
import FieldRow from '../../../components/forms/FieldRow.js';
import { usePlatform } from '../../../store/context.js';

/** Edits the dates `from` and `to` of `values`. `onChange` receives the changed one by name. */
export default function RunDateFilters({ values, onChange }) {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  return (
    <FieldRow>
      {['from', 'to'].map(name => (
        <Field key={name} label={t(`patrol.filters.${name}`)}>
          <DateInput
            label={t(`patrol.filters.${name}`)}
            value={values[name] ?? null}
            onChange={date => onChange({ [name]: date ?? undefined })}
            style={getInputStyle()}
          />
        </Field>
      ))}
    </FieldRow>
  );
}
