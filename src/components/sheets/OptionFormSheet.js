import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/forms/useForm.js';
import SubmitButton from '../forms/SubmitButton.js';
import OptionSheet from './OptionSheet.js';

/**
 * An OptionSheet whose choice is saved by `onSubmit(value, reapplyOptions)`. It closes
 * once that has succeeded, and otherwise shows the error or the conflict.
 */
export default function OptionFormSheet({ value, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const choice = useRef(value);
  const form = useForm({
    async onSubmit(_payload, _values, reapplyOptions) {
      await onSubmit(choice.current, reapplyOptions);
      sheetProps.onClose();
    },
  });
  const hasFailed = Boolean(form.error || form.conflict);
  return (
    <OptionSheet
      {...sheetProps}
      form={form}
      closesOnChange={false}
      value={hasFailed ? choice.current : value}
      onChange={selected => {
        choice.current = selected;
        form.submit();
      }}
      footer={
        hasFailed && <SubmitButton form={form} label={t('common.retry')} />
      }
    />
  );
}
