import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useHistoryPages } from '../../hooks/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

/** The `entity` records with the field values of `filter`, newest first. Older ones come from the server. */
export default function HistoryCard({
  entity,
  filter,
  sort = ['createdAt', 'id'],
  emptyText,
  renderRow,
  ...cardProps
}) {
  const { t } = useTranslation();
  const history = useHistoryPages(entity, filter);
  const records = useRecords(entity, { filter, sort, isDescending: true });
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function showMore() {
    setRowCount(rowCount + ADDED_ROW_COUNT);
    if (history.hasMore) {
      history.loadMore();
    }
  }

  return (
    (records.length > 0 || Boolean(emptyText)) && (
      <Card {...cardProps}>
        {records.slice(0, rowCount).map(renderRow)}
        {records.length === 0 && (
          <AppText variant="detail">{emptyText}</AppText>
        )}
        {history.error && (
          <AppText variant="caption">
            {t('common.olderNeedsConnection')}
          </AppText>
        )}
        {(records.length > rowCount || history.hasMore) && (
          <Button
            variant="link"
            label={t('common.showMore')}
            onPress={showMore}
          />
        )}
      </Card>
    )
  );
}
