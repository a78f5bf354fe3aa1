import { useTranslation } from 'react-i18next';
import ChangeList from '../../forms/ChangeList.js';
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
      <ChangeList changes={listChanges(item)} />
    </Note>
  );
}
