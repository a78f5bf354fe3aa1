import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import Sheet from './Sheet.js';

/** A Sheet whose one button submits `form`. */
export default function FormSheet({ submitLabel, isDestructive, ...props }) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      footer={
        <Button
          grow
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('common.save')}
          isBusy={props.form.isSubmitting}
          onPress={props.form.submit}
        />
      }
    />
  );
}
