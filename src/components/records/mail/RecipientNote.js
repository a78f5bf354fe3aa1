import { useTranslation } from 'react-i18next';
import { describeError } from '../../../utils/errorText.js';
import Note from '../../ui/Note.js';

/** Shows the result of useRecipientCounts. */
export default function RecipientNote({ counts }) {
  const { t } = useTranslation();
  const { mailCount, printCount, error } = counts ?? {};
  if (counts && !mailCount && !printCount) {
    return (
      <Note
        role="status"
        text={describeError(error ?? { code: 'nothing_to_mail' })}
      />
    );
  }
  const lines = [
    t('mail.mailCount', { count: mailCount }),
    printCount > 0 && t('mail.printCount', { count: printCount }),
  ];
  return (
    <Note
      role="status"
      tone="blue"
      text={counts ? lines.filter(Boolean).join('\n') : t('common.loading')}
    />
  );
}
