import { useContext } from 'react';
import { useStoreApi } from '../../store/context.js';
import { selectProject } from '../../store/selectors.js';
import { pickChangedFields } from '../../utils/changedFields.js';
import { listRecordChanges } from '../../utils/recordChanges.js';
import { AreaContext } from '../useContributions.js';

/**
 * Returns `reviewConflict(item)`, which gives the `changes` of the item's record since the user
 * saw it. `isVisible` is false if they affect neither a described field nor one of the payload.
 */
export function useConflictReview() {
  const areas = useContext(AreaContext);
  const store = useStoreApi();
  return item => {
    const state = store.getState();
    const { records, session } = state;
    const describeRecord = areas
      .flatMap(area => area.queueDescriptions ?? [])
      .find(({ entity }) => entity === item.entity)?.describeRecord;
    const changes = listRecordChanges(describeRecord, item, {
      records,
      project: selectProject(state),
      userId: session.user.id,
    });
    const changedFields = pickChangedFields(
      records[item.entity].get(item.recordId),
      item.seenRecord,
    );
    return {
      changes,
      isVisible:
        !describeRecord ||
        changes.length > 0 ||
        Object.keys(item.payload).some(field => field in changedFields),
    };
  };
}
