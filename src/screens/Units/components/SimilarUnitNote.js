import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { getLabelWords } from '@estatecrew/domain/units/unitSearch.js';
import { useTranslation } from 'react-i18next';
import Note from '../../../components/ui/Note.js';
import { useRecords } from '../../../hooks/useRecords.js';

/** Warns if the address in `form` is another spelling of a stored unit's. */
export default function SimilarUnitNote({ form }) {
  const { t } = useTranslation();
  const [unit] = useRecords('units', {
    filter: {
      labelWords: getLabelWords(form.values),
      id: { ne: form.record?.id },
    },
  });
  return unit && !form.isSubmitting ? (
    <Note text={t('imports.similarUnit', { label: formatUnitLabel(unit) })} />
  ) : null;
}
