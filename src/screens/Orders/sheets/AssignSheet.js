import OptionFormSheet from '../../../components/sheets/OptionFormSheet.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useOrderAssignees } from '../hooks/useOrderAssignees.js';

export default function AssignSheet({ order, onSubmit, ...sheetProps }) {
  return (
    <OptionFormSheet
      {...sheetProps}
      options={useAssigneeOptions(useOrderAssignees(order.type))}
      value={order.assigneeId}
      onSubmit={(assigneeId, reapplyOptions) =>
        assigneeId !== order.assigneeId &&
        onSubmit({ kind: 'assign', assigneeId }, reapplyOptions)
      }
    />
  );
}
