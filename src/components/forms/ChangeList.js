import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText.js';

/** One line for each of `changes`, as listRecordChanges returns them. */
export default function ChangeList({ changes }) {
  const { t } = useTranslation();
  return changes.map(change => (
    <AppText key={change.label} variant="label">
      {t('sync.changedField', change)}
    </AppText>
  ));
}
