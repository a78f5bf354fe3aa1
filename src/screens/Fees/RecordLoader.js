import LoadState from '../../components/LoadState.js';
import Screen from '../../components/Screen.js';
import { useRecordDetail } from '../../hooks/useRecordDetail.js';

/** Renders `children(record)` once the record is there, and until then a screen named `title`. Without `id` it does not wait. */
export default function RecordLoader({ entity, id, title, children }) {
  const { record, error } = useRecordDetail(entity, id);
  return record || !id ? (
    children(record)
  ) : (
    <Screen title={title}>
      <LoadState error={error} />
    </Screen>
  );
}
