import { useState } from 'react';
import AppText from './AppText.js';
import Card from './Card.js';
import HistoryFooter from './HistoryFooter.js';

const PAGE_SIZE = 20;

/**
 * A Card that reveals `rows` page by page, and loads older ones through `histories`, which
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
  const [rowCount, setRowCount] = useState(initialRowCount);
  const isEmpty = rows.length === 0;
  if (isEmpty && !emptyText) {
    return null;
  }
  const combinedHistory = {
    isLoading: isEmpty && histories.some(({ isLoading }) => isLoading),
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
      {isEmpty && !combinedHistory.isLoading && (
        <AppText variant="detail">{emptyText}</AppText>
      )}
      <HistoryFooter history={combinedHistory} />
    </Card>
  );
}
