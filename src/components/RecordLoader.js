import { useRecordDetail } from '../hooks/useRecordDetail.js';
import LoadState from './LoadState.js';
import Screen from './Screen.js';

/** Renders `children(record)` once the record has loaded, or at once without `id`. Until then it is a Screen with `screenProps`. */
export default function RecordLoader({ entity, id, children, ...screenProps }) {
  const { record, error } = useRecordDetail(entity, id);
  return record || !id ? (
    children(record)
  ) : (
    <Screen {...screenProps}>
      <LoadState error={error} />
    </Screen>
  );
}
