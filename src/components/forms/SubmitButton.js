import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';

/** The Button that submits `form`. Its `label` defaults to Save, and is Reapply after a conflict. */
export default function SubmitButton({ form, label, isDestructive, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      grow
      variant={isDestructive ? 'danger' : 'primary'}
      label={
        form.conflict ? t('sync.remedies.reapply') : (label ?? t('common.save'))
      }
      isBusy={form.isSubmitting}
      onPress={form.submit}
      {...props}
    />
  );
}
