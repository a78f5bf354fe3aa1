import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';

export default function SubmitButton({ form, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      grow
      icon="checkmark"
      label={t('common.save')}
      isBusy={form.isSubmitting}
      onPress={form.submit}
      {...props}
    />
  );
}
