import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { formatList } from '../../../utils/text.js';

/** Returns `describeRow(row)`, which adds the fields of its section's `describeItem`, and `people`. It may suspend. */
export function useRowDescriber(now) {
  const project = useProject();
  const records = useAppStore(state => state.records);
  return row => {
    const { icon, tone, describeItem } = row.section;
    const { memberIds = [], ...description } = describeItem(row.item, {
      records,
      project,
      now,
    });
    const people = formatList(
      [...new Set(memberIds)]
        .filter(Boolean)
        .map(id => formatMemberName(records.members.get(id))),
    );
    return { ...row, icon, tone, people, ...description };
  };
}
