import { PREVIEW_ROW_COUNT } from '@estatecrew/domain/imports/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AmountRow from '../../../components/lists/AmountRow.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import OutcomeCounts from './OutcomeCounts.js';
import Pager from './Pager.js';
import PreviewRow from './PreviewRow.js';

// It divides PREVIEW_ROW_COUNT, so a page comes from one response.
const PAGE_SIZE = 20;
const OUTCOMES_BY_URGENCY = [
  'refused',
  'updated',
  'created',
  'skipped',
  'unchanged',
];

function OutcomeTotal({ preview: { totalCents, previousCents }, outcome }) {
  const { t } = useTranslation();
  const project = useProject();
  const amounts =
    outcome === 'updated'
      ? [previousCents, totalCents.updated]
      : [totalCents[outcome]];
  return (
    <AmountRow
      isHeading
      label={t('imports.total')}
      value={amounts.map(cents => formatAmount(cents, project)).join(' → ')}
    />
  );
}

export default function PreviewCard({ importState: { preview, loadRows } }) {
  const { t } = useTranslation();
  const { counts, samples, errors, layout } = preview;
  const [{ outcome, offset }, setPage] = useState({
    outcome: OUTCOMES_BY_URGENCY.find(each => counts[each] > 0),
    offset: 0,
  });
  if (!outcome) {
    return (
      <Card title={t('imports.preview')} icon="eye">
        <AppText>
          {errors.length > 0 ? t('imports.chooseColumns') : t('imports.noRows')}
        </AppText>
      </Card>
    );
  }

  async function showPage(page) {
    const loadOffset = page.offset - (page.offset % PREVIEW_ROW_COUNT);
    if (loadOffset === preview.offset || (await loadRows(loadOffset))) {
      setPage(page);
    }
  }

  const start = offset % PREVIEW_ROW_COUNT;
  return (
    <Card title={t('imports.preview')} icon="eye">
      <OutcomeCounts
        counts={counts}
        getLabel={each => t(`imports.outcomes.${each}`)}
        selectedOutcome={outcome}
        onSelect={each => showPage({ outcome: each, offset: 0 })}
      />
      {preview.totalCents[outcome] > 0 && (
        <OutcomeTotal preview={preview} outcome={outcome} />
      )}
      {outcome === 'refused' && counts.refused > 0 && (
        <AppText variant="detail">{t('imports.refusedHint')}</AppText>
      )}
      {counts[outcome] > PAGE_SIZE && (
        <Pager
          offset={offset}
          pageSize={PAGE_SIZE}
          rowCount={counts[outcome]}
          onChange={each => showPage({ outcome, offset: each })}
        />
      )}
      {samples[outcome].slice(start, start + PAGE_SIZE).map((row, index) => (
        <PreviewRow
          key={index}
          row={row}
          outcome={outcome}
          fields={layout.fields}
        />
      ))}
    </Card>
  );
}
