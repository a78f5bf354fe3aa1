import { useTranslation } from 'react-i18next';
import SelectField from '../../forms/SelectField.js';
import { useUnitOptionProps } from './useUnitOptionProps.js';

/** Picks a unit into the form's `unitId`, with the search of the unit list. */
export default function UnitField(props) {
  const { t } = useTranslation();
  return (
    <SelectField
      name="unitId"
      label={t('fees.fields.unit')}
      {...useUnitOptionProps(props.form.values[props.name ?? 'unitId'])}
      {...props}
    />
  );
}
