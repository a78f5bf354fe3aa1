import { MAX_MAILED_RECORD_COUNT } from '@estatecrew/domain/mail/mailings.js';
import { t } from 'i18next';
import { useState } from 'react';
import MailSheet from './MailSheet.js';

/** The bulk action that mails `kind` for the record ids that `getIds(row)` gives. */
export const createMailAction = (kind, getIds = ({ id }) => id) => ({
  label: t(`mail.actions.${kind}`, { count: MAX_MAILED_RECORD_COUNT }),
  icon: 'mail-outline',
  tone: 'blue',
  maxCount: MAX_MAILED_RECORD_COUNT,
  renderSheet: ({ records, ...sheetProps }) => (
    <MailSheet
      {...sheetProps}
      selection={{ kind, recordIds: records.flatMap(getIds) }}
    />
  ),
});

/** For mailing `kind` of the record `id`: the props of its button and of its menu row, and the sheet to render. */
export function useMailAction(kind, id, selectionFields) {
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`mail.actions.${kind}`, { count: 1 });
  const onPress = () => setIsOpen(true);
  return {
    button: { icon: 'mail-outline', label, onPress },
    row: { icon: 'mail', tone: 'blue', title: label, onPress },
    sheet: isOpen && (
      <MailSheet
        selection={{ kind, recordIds: [id], ...selectionFields }}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
