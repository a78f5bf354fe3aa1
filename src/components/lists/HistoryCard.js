import PagedCard from './PagedCard.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';

const INITIAL_ROW_COUNT = 5;

/** A PagedCard of the `entity` records with the field values of `filter`, newest first. */
export default function HistoryCard({
  entity,
  filter,
  sort = ['createdAt', 'id'],
  ...cardProps
}) {
  const history = useHistoryPages(entity, filter);
  const records = useRecords(entity, { filter, sort, isDescending: true });
  return (
    <PagedCard
      {...cardProps}
      rows={records}
      histories={[history]}
      initialRowCount={INITIAL_ROW_COUNT}
    />
  );
}
