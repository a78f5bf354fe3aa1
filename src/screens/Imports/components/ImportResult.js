import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import Note from '../../../components/ui/Note.js';
import OutcomeCounts from './OutcomeCounts.js';

const sumCounts = counts =>
  Object.values(counts).reduce((total, count) => total + count);

export default function ImportResult({ fileName, preview, result }) {
  const { t } = useTranslation();
  const counts = {
    created: result.createdCount,
    updated: result.updatedCount,
    unchanged: result.unchangedCount,
    skipped: result.skippedCount ?? 0,
  };
  counts.refused = sumCounts(preview.counts) - sumCounts(counts);
  return (
    <Card role="status">
      <ListRow
        icon="checkmark-circle"
        tone="green"
        title={t('imports.finished')}
        hint={fileName}
      />
      <OutcomeCounts
        counts={counts}
        getLabel={outcome => t(`imports.results.${outcome}`)}
      />
      {counts.refused > 0 && <Note text={t('imports.skippedHint')} />}
    </Card>
  );
}
