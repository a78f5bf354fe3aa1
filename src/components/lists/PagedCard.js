import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import HistoryFooter from './HistoryFooter.js';

const PAGE_SIZE = 20;

/**
 * A Card that renders `rows` page by page, and loads older ones through `histories`, which
 * come from useHistoryPages. Without `emptyText` it is hidden while it has no rows.
 */
export default function PagedCard({
  rows,
  histories,
  initialRowCount = PAGE_SIZE,
  emptyText,
  renderRow,
  ...cardProps
}) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const isEmpty = rows.length === 0;
  if (isEmpty && !emptyText) {
    return null;
  }
  const combinedHistory = {
    isLoadingMore: histories.some(({ isLoadingMore }) => isLoadingMore),
    hasMore: rows.length > rowCount || histories.some(({ hasMore }) => hasMore),
    error: histories.find(({ error }) => error)?.error,
    loadMore() {
      setRowCount(rowCount + PAGE_SIZE);
      histories
        .filter(({ hasMore, error }) => hasMore || error)
        .forEach(history => history.loadMore());
    },
  };
  return (
    <Card {...cardProps}>
      {rows.slice(0, rowCount).map(renderRow)}
      {isEmpty && (
        <AppText variant="detail">
          {histories.some(({ isLoading }) => isLoading)
            ? t('common.loading')
            : emptyText}
        </AppText>
      )}
      <HistoryFooter history={combinedHistory} />
    </Card>
  );
}
