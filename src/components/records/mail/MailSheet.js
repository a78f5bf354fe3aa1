import { createMailing } from '@estatecrew/domain/mail/mailings.js';
import { getTrailingYear } from '@estatecrew/domain/reports/periods.js';
import { useTranslation } from 'react-i18next';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useToday } from '../../../hooks/useToday.js';
import { showToast } from '../../../store/toasts.js';
import { openRecord } from '../../../utils/navigate.js';
import DateField from '../../forms/DateField.js';
import FieldRow from '../../forms/FieldRow.js';
import FormSheet from '../../sheets/FormSheet.js';
import RecipientNote from './RecipientNote.js';
import { useRecipientCounts } from './useRecipientCounts.js';

/**
 * Shows how many residents `selection`, a `createMailing` payload, will reach, then sends it
 * and opens its deliveries. One receipt stays open instead, since it is often mailed at a door, offline.
 * `renderFields(form)` adds fields that edit the selection.
 */
export default function MailSheet({
  selection,
  title,
  renderFields,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useCommandForm(createMailing, {
    initialValues: {
      ...getTrailingYear(today),
      ...selection,
    },
    onDone({ id }) {
      onClose();
      onDone?.();
      if (kind === 'receipt' && counts.mailCount === 1 && !counts.printCount) {
        showToast(t('mail.queued'));
      } else {
        openRecord('mailings', id);
      }
    },
  });
  const { kind, recordIds } = form.values;
  const counts = useRecipientCounts(form.values);
  return (
    <FormSheet
      title={title ?? t(`mail.actions.${kind}`, { count: recordIds.length })}
      form={{ ...form, hasUnsavedInput: false }}
      canSubmit={counts?.mailCount + counts?.printCount > 0}
      submitLabel={
        counts?.printCount && !counts.mailCount
          ? t('mail.prepare')
          : t('mail.send', { count: counts?.mailCount ?? 0 })
      }
      onClose={onClose}
    >
      {renderFields?.(form)}
      {kind === 'statement' && (
        <FieldRow>
          {['from', 'to'].map(name => (
            <DateField
              key={name}
              form={form}
              name={name}
              label={t(`fees.fields.${name}`)}
            />
          ))}
        </FieldRow>
      )}
      <RecipientNote counts={counts} />
    </FormSheet>
  );
}
