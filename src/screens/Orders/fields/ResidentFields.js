import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/forms/FieldRow.js';
import TextField from '../../../components/forms/TextField.js';

export default function ResidentFields({ form, needsName }) {
  const { t } = useTranslation();
  const bindField = name => ({
    form,
    name,
    label: t(`orders.fields.${name}`),
    autoComplete: 'off',
  });
  return (
    <FieldRow>
      <TextField
        {...bindField('residentName')}
        autoCapitalize="words"
        placeholder={needsName ? undefined : t('orders.optional')}
      />
      <TextField
        {...bindField('residentPhone')}
        inputMode="tel"
        placeholder={t('orders.optional')}
      />
    </FieldRow>
  );
}
