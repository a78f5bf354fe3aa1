import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import DraftNote from './DraftNote.js';
import Screen from './Screen.js';

/** A Screen for a `form` with a draft, and Save in its bar. */
export default function RecordFormScreen({ form, children, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      form={form}
      footer={
        <Button
          grow
          icon="checkmark"
          label={t('common.save')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <DraftNote form={form} />
      {children}
    </Screen>
  );
}
