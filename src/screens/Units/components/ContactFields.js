import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';

export default function ContactFields({
  form,
  phoneField = 'phone',
  emailField = 'email',
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name={phoneField}
        label={t('fees.fields.ownerPhone')}
        isOptional
        inputMode="tel"
      />
      <TextField
        form={form}
        name={emailField}
        label={t('fees.fields.ownerEmail')}
        isOptional
        inputMode="email"
        autoCapitalize="none"
      />
    </>
  );
}
