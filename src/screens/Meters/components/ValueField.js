import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField.js';

/** A field for a meter's value, labelled by `labelName` in `meters.fields`. */
export default function ValueField({ name, labelName = name, ...props }) {
  const { t } = useTranslation();
  return (
    <AmountField
      name={name}
      label={t(`meters.fields.${labelName}`)}
      {...props}
    />
  );
}
