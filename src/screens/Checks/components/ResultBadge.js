import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import { RESULT_APPEARANCE } from '../../../components/records/checks/appearance.js';

/** `pass` is null for an item that is not applicable. */
export default function ResultBadge({ pass }) {
  const { t } = useTranslation();
  if (pass === null) {
    return <Badge isUpperCase label={t('checks.notApplicable')} />;
  }
  const result = pass ? 'pass' : 'fail';
  return (
    <Badge
      isUpperCase
      label={t(`checks.results.${result}`)}
      {...RESULT_APPEARANCE[result]}
    />
  );
}
