import { useTranslation } from 'react-i18next';
import AppText from '../../ui/AppText.js';
import Note from '../../ui/Note.js';
import { describeError, describeFieldError } from '../../../utils/errorText.js';
import { useQueueText } from './useQueueText.js';

export default function FailureReason({ item, remedy }) {
  const { t } = useTranslation();
  const { listChanges } = useQueueText();
  if (item.status === 'refused') {
    const [fieldError] = Object.values(item.error.fields ?? {});
    return (
      <Note
        tone="red"
        text={
          fieldError
            ? describeFieldError(fieldError)
            : describeError(item.error)
        }
      />
    );
  }
  return (
    <Note
      text={t(
        remedy === 'reapply'
          ? 'sync.conflictReason'
          : 'sync.finalConflictReason',
      )}
    >
      {listChanges(item).map(change => (
        <AppText key={change.label} variant="label">
          {t('sync.changedField', change)}
        </AppText>
      ))}
    </Note>
  );
}
