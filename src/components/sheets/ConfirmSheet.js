import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/forms/useForm.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Sheet from './Sheet.js';
import SubmitButton from '../forms/SubmitButton.js';

/** Closes once `onConfirm` has succeeded, and shows its error otherwise. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const form = useForm({
    async onSubmit() {
      await onConfirm();
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      form={form}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose()}
          />
          <SubmitButton
            form={form}
            isDestructive={isDestructive}
            label={confirmLabel}
          />
        </>
      }
    >
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
