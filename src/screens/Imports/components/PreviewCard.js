import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import OutcomeCounts from './OutcomeCounts.js';
import PreviewRow from './PreviewRow.js';

const PAGE_SIZE = 10;
const OUTCOMES_BY_URGENCY = ['refused', 'updated', 'created', 'unchanged'];

export default function PreviewCard({ preview: { counts, samples, errors } }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(
    OUTCOMES_BY_URGENCY.find(each => counts[each] > 0),
  );
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (!outcome) {
    return (
      <Card title={t('imports.preview')} icon="eye">
        <AppText>
          {errors.length > 0 ? t('imports.chooseColumns') : t('imports.noRows')}
        </AppText>
      </Card>
    );
  }
  const rows = outcome === 'refused' ? errors : samples[outcome];
  const unlistedCount =
    counts[outcome] - new Set(rows.map(({ rowNumber }) => rowNumber)).size;
  const hasMore = rows.length > shownCount;
  return (
    <Card title={t('imports.preview')} icon="eye">
      <OutcomeCounts
        counts={counts}
        getLabel={each => t(`imports.outcomes.${each}`)}
        selectedOutcome={outcome}
        onSelect={setOutcome}
      />
      {outcome === 'refused' && rows.length > 0 && (
        <AppText variant="detail">{t('imports.refusedHint')}</AppText>
      )}
      {rows.slice(0, shownCount).map((row, index) => (
        <PreviewRow key={index} row={row} outcome={outcome} />
      ))}
      {hasMore && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + 4 * PAGE_SIZE)}
        />
      )}
      {!hasMore && unlistedCount > 0 && (
        <AppText variant="detail">
          {t('imports.moreRows', { count: unlistedCount })}
        </AppText>
      )}
    </Card>
  );
}
